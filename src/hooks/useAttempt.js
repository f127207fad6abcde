import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useDevice } from '../context/DeviceContext';
import { codeOf } from '../utilities/Refusal';
import { useAsk } from '../widgets';

/**
 * `attempt(promise, code)` resolves to the promise's value. If that rejects, it explains the cause
 * in a sheet and resolves to false. `code` picks the `problems` strings for an unknown cause.
 *
 * A denied permission also offers the phone's settings and the `alternative`, if one is given.
 */
export const useAttempt = () => {
  const { t } = useTranslation('problems');
  const { otherApps } = useDevice();
  const ask = useAsk();

  return useCallback(
    (promise, code, alternative) =>
      promise.catch(async error => {
        const cause = codeOf(error, code);
        const remedies = [alternative, { label: t('openSettings'), run: otherApps.openSettings }];
        const remedy = await ask({
          title: t(`${cause}.title`),
          paragraphs: [t(`${cause}.message`)],
          answers: remedies
            .filter(each => each && cause.endsWith('_denied'))
            .map(value => ({ label: value.label, value })),
          closeLabel: t('understood'),
        });
        await remedy?.run();
        return false;
      }),
    [ask, otherApps, t]
  );
};
