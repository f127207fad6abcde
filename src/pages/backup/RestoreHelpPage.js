import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { AppText, Card, CardSection, Page } from '../../widgets';

const STEPS = ['find', 'open', 'confirm'];

export const RestoreHelpPage = () => {
  const { t } = useTranslation('backup', { keyPrefix: 'help' });

  return (
    <Page title={t('title')}>
      {STEPS.map((step, index) => (
        <Card key={step} title={t('step', { number: index + 1 })}>
          <CardSection>
            <AppText>{t(step, { context: Platform.OS })}</AppText>
          </CardSection>
        </Card>
      ))}
    </Page>
  );
};
