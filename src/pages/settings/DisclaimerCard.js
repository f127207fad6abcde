import { useTranslation } from 'react-i18next';

import { AppText, Card, CardSection } from '../../widgets';

export const DisclaimerCard = () => {
  const { t } = useTranslation('profile', { keyPrefix: 'disclaimer' });

  return (
    <Card icon="information-outline" title={t('title')}>
      <CardSection>
        <AppText>{t('notCare')}</AppText>
        <AppText>{t('noAdvice')}</AppText>
        <AppText>{t('alerts')}</AppText>
      </CardSection>
    </Card>
  );
};
