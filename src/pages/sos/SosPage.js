import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { ROUTES } from '../../routes';
import { selectEmergencyNumbers } from '../../selectors/emergencyNumbers';
import { selectRegion } from '../../selectors/profile';
import { AppText, Button, Notice, Page } from '../../widgets';
import { EmergencyContactsCard } from './EmergencyContactsCard';
import { EmergencyNumberCard } from './EmergencyNumberCard';

/** The numbers come first, so that Llamar needs no scrolling at large text. */
export const SosPage = () => {
  const { t } = useTranslation('sos');
  const navigation = useNavigation();
  const region = useSelector(selectRegion);
  const numbers = useSelector(selectEmergencyNumbers);

  const addButton = (
    <Button
      icon="plus"
      label={t('add')}
      onPress={() => navigation.navigate(ROUTES.EMERGENCY_NUMBER_FORM)}
    />
  );

  return (
    <Page title={t('title')} subtitle={t('region', { region: t(`profile:regions.${region}`) })}>
      {numbers.length === 0 && <Notice text={t('addPrompt')}>{addButton}</Notice>}
      {numbers.map(entry => (
        <EmergencyNumberCard key={entry.id} {...entry} />
      ))}
      <AppText variant="strong">{t('guidance', { context: region })}</AppText>
      <Notice kind="info" text={t('limits')} />
      <EmergencyContactsCard />
      {numbers.length > 0 && addButton}
      <Button
        icon="earth"
        label={t('changeRegion')}
        onPress={() => navigation.navigate(ROUTES.REGION_FORM)}
      />
    </Page>
  );
};
