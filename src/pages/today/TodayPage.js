import { useRef } from 'react';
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
import { useOpenAtDue } from './useOpenAtDue';
import { ZoneNotice } from './ZoneNotice';

export const TodayPage = () => {
  const { t } = useTranslation();
  const today = useSelector(selectToday);
  const wantsAlerts = useSelector(selectWantsAlerts);
  const pageRef = useRef(null);
  const dueRef = useRef(null);
  useOpenAtDue(pageRef, dueRef);

  return (
    <>
      <Page ref={pageRef} isRoot title={t('tabs.today')} subtitle={formatDay(today, today)}>
        <RestoredNotice />
        {wantsAlerts && <AlertTroubleNotice />}
        <ZoneNotice />
        <PlanEndNotices />
        <TodayDoses dueRef={dueRef} />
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
