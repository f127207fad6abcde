import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ROUTES } from '../../routes';
import { ProfileFormPage } from '../settings/ProfileFormPage';

export const FirstProfilePage = () => {
  const { t } = useTranslation('profile');
  const navigation = useNavigation();

  return (
    <ProfileFormPage
      saveLabel={t('continue')}
      onDone={() => navigation.navigate(ROUTES.FIRST_REGION)}
    />
  );
};
