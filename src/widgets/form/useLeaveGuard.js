import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useAsk } from '../sheets/useAsk';

/** Asks before "Volver", Android's back or a swipe throws changes away. */
export const useLeaveGuard = (hasChanges, isDone) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const ask = useAsk();

  const confirm = () =>
    ask({
      title: t('leave.title'),
      paragraphs: [t('leave.message')],
      answers: [{ kind: 'danger', label: t('leave.discard') }],
      closeLabel: t('leave.stay'),
    });

  usePreventRemove(hasChanges, async ({ data }) => {
    if (isDone.current || (await confirm())) navigation.dispatch(data.action);
  });
};
