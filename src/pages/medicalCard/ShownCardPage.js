import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useDevice } from '../../context/DeviceContext';
import { Page } from '../../widgets';
import { CardContents } from './CardContents';

/** The Ficha alone, for handing the phone to someone. The screen stays on meanwhile. */
export const ShownCardPage = () => {
  const { t } = useTranslation('medicalCard');
  const { display } = useDevice();

  useEffect(() => display.keepAwake(), [display]);

  return (
    <Page title={t('title')}>
      <CardContents />
    </Page>
  );
};
