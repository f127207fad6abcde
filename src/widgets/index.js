export { AppearanceProvider } from './AppearanceProvider';
export { AppFrame } from './AppFrame';
export { AppIcon } from './AppIcon';
export { AppText } from './AppText';
export { Button } from './Button';
export { ButtonRow } from './ButtonRow';
export { Card } from './Card';
export { CardSection } from './CardSection';
export { Drawing } from './Drawing';
export { EmptyState } from './EmptyState';
export { Heading } from './Heading';
export { IconText } from './IconText';
export { Lines } from './Lines';
export { ListRow } from './ListRow';
export { MessageBar } from './MessageBar';
export { NotesCard } from './NotesCard';
export { Notice } from './Notice';
export { ProgressBar } from './ProgressBar';
export { spokenState } from './spokenState';
export { SteadyHeight } from './SteadyHeight';
export { Summary } from './Summary';
export { Touchable } from './Touchable';
export { useAnnouncement } from './useAnnouncement';

export { ChoiceField } from './form/ChoiceField';
export { ClearButton } from './form/ClearButton';
export { Fold } from './form/Fold';
export { useFormTools } from './form/FormContext';
export { FormPage } from './form/FormPage';
export { PickerField } from './form/PickerField';
export { SelectField } from './form/SelectField';
export { SwitchField } from './form/SwitchField';
export { TextField } from './form/TextField';
export { useFormField } from './form/useFormField';

export { Choice } from './inputs/Choice';
export { ChoiceGroup } from './inputs/ChoiceGroup';
export { Labelled } from './inputs/Labelled';
export { SwitchRow } from './inputs/SwitchRow';
export { TextBox } from './inputs/TextBox';

export { ListPage } from './page/ListPage';
export { Page } from './page/Page';

export { Sheet } from './sheets/Sheet';
export { useAsk } from './sheets/useAsk';
export { useWait } from './sheets/useWait';
export { usePicker } from './sheets/usePicker';
