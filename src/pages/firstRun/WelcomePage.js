import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { ProfileActions } from '../../actions/ProfileActions';
import { ROUTES } from '../../routes';
import { Button, Drawing, Page } from '../../widgets';
import { DisclaimerCard } from '../settings/DisclaimerCard';

export const WelcomePage = () => {
  const { t } = useTranslation('profile');
  const dispatch = useDispatch();
  const navigation = useNavigation();

  const accept = () => {
    dispatch(ProfileActions.acceptDisclaimer());
    navigation.navigate(ROUTES.FIRST_PROFILE);
  };

  return (
    <Page isRoot title={t('appName')} subtitle={t('welcome')}>
      <Drawing name="medicines" />
      <DisclaimerCard />
      <Button kind="main" label={t('understood')} onPress={accept} />
      <Button
        kind="link"
        icon="backup-restore"
        label={t('backup:help.title')}
        onPress={() => navigation.navigate(ROUTES.RESTORE_HELP)}
      />
    </Page>
  );
};
