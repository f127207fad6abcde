import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '../Button';

/** Going back twice in a row is often meant, and loses nothing. */
export const BackButton = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button repeats kind="link" icon="arrow-left" label={t('back')} onPress={navigation.goBack} />
  );
};
