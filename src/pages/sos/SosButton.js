import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ROUTES } from '../../routes';
import { Button } from '../../widgets';

export const SosButton = () => {
  const { t } = useTranslation('sos');
  const navigation = useNavigation();

  return (
    <Button
      kind="sos"
      icon="phone-alert"
      keepsIcon
      label={t('title')}
      onPress={() => navigation.navigate(ROUTES.SOS)}
    />
  );
};
