import { useSelector } from 'react-redux';

import { useRouteRecord } from '../../hooks/useRouteRecord';
import { describeStop } from '../../localization/medicineText';
import { selectMedicine } from '../../selectors/medicines';
import { selectToday } from '../../selectors/status';
import { Notice, Page } from '../../widgets';
import { Thumbnail } from '../attachments/Thumbnail';
import { RecentDosesCard } from '../history/RecentDosesCard';
import { DeleteMedicineButton } from './DeleteMedicineButton';
import { PlanCard } from './PlanCard';
import { StockCard } from './StockCard';

export const MedicinePage = () => {
  const medicine = useRouteRecord(selectMedicine);
  const today = useSelector(selectToday);
  const stop = describeStop(medicine, today);

  return (
    <Page title={medicine.name} subtitle={medicine.strength}>
      {medicine.photo && <Thumbnail file={medicine.photo} name={medicine.name} />}
      {stop && <Notice kind="info" text={stop} />}
      {medicine.deletedAt === null && (
        <>
          <PlanCard medicine={medicine} />
          <StockCard medicine={medicine} />
        </>
      )}
      <RecentDosesCard medicine={medicine} />
      <DeleteMedicineButton medicine={medicine} />
    </Page>
  );
};
