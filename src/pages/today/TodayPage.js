import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { formatDay } from '../../localization/dateText';
import { selectWantsAlerts } from '../../selectors/reminders';
import { selectToday } from '../../selectors/status';
import { Page } from '../../widgets';
import { NextAppointmentCard } from '../appointments/NextAppointmentCard';
import { RestoredNotice } from '../backup/RestoredNotice';
import { PendingJobsCard } from '../jobs/PendingJobsCard';
import { LowStockNotices } from '../prescriptions/LowStockNotices';
import { AlertTroubleNotice } from './AlertTroubleNotice';
import { AsNeededCard } from './AsNeededCard';
import { PlanEndNotices } from './PlanEndNotices';
import { TodayDoses } from './TodayDoses';
import { UndoBar } from './UndoBar';
import { ZoneNotice } from './ZoneNotice';

export const TodayPage = () => {
  const { t } = useTranslation();
  const today = useSelector(selectToday);
  const wantsAlerts = useSelector(selectWantsAlerts);

  return (
    <>
      <Page isRoot title={t('tabs.today')} subtitle={formatDay(today, today)}>
        <RestoredNotice />
        {wantsAlerts && <AlertTroubleNotice />}
        <ZoneNotice />
        <PlanEndNotices />
        <TodayDoses />
        <AsNeededCard />
        {/* Below the doses, so that a banner raised by Tomada moves none of them. */}
        <LowStockNotices />
        <NextAppointmentCard />
        <PendingJobsCard />
      </Page>
      <UndoBar />
    </>
  );
};
