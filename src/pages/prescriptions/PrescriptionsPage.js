import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { formatDate } from '../../localization/dateText';
import { formatMedicineName } from '../../localization/medicineText';
import { ROUTES } from '../../routes';
import { selectMedicinesById } from '../../selectors/medicines';
import { selectClosedRequests, selectOpenRequests } from '../../selectors/prescriptions';
import { selectToday } from '../../selectors/status';
import { IconText, ListPage, ListRow, Notice } from '../../widgets';

const STATUS_LOOKS = {
  pendiente: { icon: 'clock-outline', tone: 'primary' },
  solicitada: { icon: 'send-outline', tone: 'info' },
  lista: { icon: 'store-check-outline', tone: 'success' },
  recogida: { icon: 'check-circle', tone: 'success' },
  rechazada: { icon: 'close-thick', tone: 'error' },
};

export const PrescriptionsPage = () => {
  const { t } = useTranslation('prescriptions');
  const navigation = useNavigation();
  const today = useSelector(selectToday);
  const medicines = useSelector(selectMedicinesById);
  const sections = [
    { title: t('open'), data: useSelector(selectOpenRequests) },
    { title: t('closed'), data: useSelector(selectClosedRequests) },
  ];

  const renderRow = ({ id, medicineId, medicineText, requestedOn, pharmacy, status }) => (
    <ListRow
      title={medicineText ?? formatMedicineName(medicines[medicineId])}
      lines={[formatDate(requestedOn, today), pharmacy]}
      onPress={() => navigation.navigate(ROUTES.PRESCRIPTION_FORM, { id })}
    >
      <IconText variant="strong" {...STATUS_LOOKS[status]}>
        {t(`statuses.${status}`)}
      </IconText>
    </ListRow>
  );

  return (
    <ListPage
      title={t('title')}
      sections={sections}
      renderRow={renderRow}
      drawing="prescriptions"
      emptyText={t('empty')}
      addLabel={t('add')}
      onAdd={() => navigation.navigate(ROUTES.PRESCRIPTION_FORM)}
    >
      <Notice kind="info" text={t('ownStatus')} />
    </ListPage>
  );
};
