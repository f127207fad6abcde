import { useTranslation } from 'react-i18next';

import { useAsk } from './useAsk';

/** `askToDelete(title, message)` resolves to true for Eliminar, or to null. */
export const useAskToDelete = () => {
  const { t } = useTranslation();
  const ask = useAsk();

  return (title, message) =>
    ask({ title, paragraphs: [message], answers: [{ kind: 'danger', label: t('delete') }] });
};
