import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ROUTES } from '../../routes';
import { Card, ListRow, Page } from '../../widgets';

export const MorePage = () => {
  const { t } = useTranslation('profile');
  const navigation = useNavigation();

  return (
    <Page isRoot title={t('tabs.more')}>
      <Card>
        <ListRow title={t('about')} onPress={() => navigation.navigate(ROUTES.ABOUT)} />
      </Card>
    </Page>
  );
};
