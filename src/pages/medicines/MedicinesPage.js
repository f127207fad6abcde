import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { ROUTES } from '../../routes';
import { selectMedicines, selectRetiredMedicines } from '../../selectors/medicines';
import { Button, ListPage } from '../../widgets';
import { LowStockNotices } from '../prescriptions/LowStockNotices';
import { MedicineRow } from './MedicineRow';
import { ReportButton } from './ReportButton';

export const MedicinesPage = () => {
  const { t } = useTranslation('medicines');
  const navigation = useNavigation();
  const medicines = useSelector(selectMedicines);
  const retired = useSelector(selectRetiredMedicines);

  const footer = (
    <>
      <Button
        icon="calendar-check"
        label={t('history:title')}
        onPress={() => navigation.navigate(ROUTES.HISTORY)}
      />
      <ReportButton />
    </>
  );

  return (
    <ListPage
      isRoot
      title={t('tabs.medicines')}
      sections={[{ data: medicines }, { title: t('retired'), data: retired }]}
      renderRow={medicine => <MedicineRow medicine={medicine} />}
      drawing="medicines"
      emptyText={t('empty')}
      addLabel={t('add')}
      onAdd={() => navigation.navigate(ROUTES.MEDICINE_FORM)}
      footer={medicines.length + retired.length > 0 && footer}
    >
      <LowStockNotices />
    </ListPage>
  );
};
