import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { codeOf } from '../utilities/Refusal';
import { useAsk } from '../widgets';

/**
 * `attempt(promise, code)` resolves to the promise's value. If that rejects, it explains the cause
 * in a sheet and resolves to false. `code` picks the `problems` strings for an unknown cause.
 */
export const useAttempt = () => {
  const { t } = useTranslation('problems');
  const ask = useAsk();

  return useCallback(
    (promise, code) =>
      promise.catch(async error => {
        const cause = codeOf(error, code);
        await ask({
          title: t(`${cause}.title`),
          paragraphs: [t(`${cause}.message`)],
          closeLabel: t('understood'),
        });
        return false;
      }),
    [ask, t]
  );
};
