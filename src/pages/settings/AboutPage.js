import { useTranslation } from 'react-i18next';

import { useDevice } from '../../context/DeviceContext';
import { AppText, Card, CardSection, Page } from '../../widgets';
import { DisclaimerCard } from './DisclaimerCard';

export const AboutPage = () => {
  const { t } = useTranslation('profile');
  const { appInfo } = useDevice();

  return (
    <Page title={t('about')} subtitle={t('version', { version: appInfo.version() })}>
      <DisclaimerCard />
      <Card icon="lock-outline" title={t('privacy.title')}>
        <CardSection>
          <AppText>{t('privacy.onDevice')}</AppText>
          <AppText>{t('privacy.handOffs')}</AppText>
        </CardSection>
      </Card>
    </Page>
  );
};
