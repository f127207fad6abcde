import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { ProfileActions } from '../../actions/ProfileActions';
import { readProfileForm } from '../../rules/profileForm';
import { selectProfile } from '../../selectors/profile';
import { selectToday } from '../../selectors/status';
import { FormPage, PickerField, TextField } from '../../widgets';

/** Starting here saves turning the picker back through seventy years. */
const LIKELY_BIRTH_DATE = '1950-01-01';

export const ProfileFormPage = formProps => {
  const { t } = useTranslation('profile');
  const dispatch = useDispatch();
  const { fullName, birthDate } = useSelector(selectProfile);
  const today = useSelector(selectToday);

  return (
    <FormPage
      title={t('title')}
      initialValues={{ fullName, birthDate }}
      read={values => readProfileForm(values, today)}
      onSave={changes => dispatch(ProfileActions.update(changes))}
      {...formProps}
    >
      <TextField name="fullName" kind="name" label={t('fullName')} />
      <PickerField
        name="birthDate"
        mode="date"
        label={t('birthDate')}
        opensAt={LIKELY_BIRTH_DATE}
        isOptional
      />
    </FormPage>
  );
};
