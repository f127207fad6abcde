import { useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppearance } from '../../context/AppearanceContext';
import { useHistory } from '../../hooks/useHistory';
import { describeCounts } from '../../localization/doseText';
import { ROUTES } from '../../routes';
import { lastDateOf } from '../../rules/dates';
import { countByStatus, summarizeDays } from '../../rules/history';
import { AppText, Button, Notice } from '../../widgets';
import { MonthCalendar } from './MonthCalendar';
import { MonthList } from './MonthList';

/** On a narrower screen, a seventh of the width is too small for a finger. */
const CALENDAR_WIDTH = 350;

export const MonthHistory = ({ month, medicineId = null }) => {
  const { t } = useTranslation('history');
  const navigation = useNavigation();
  const { isLarge, width } = useAppearance();
  const [prefersList, setPrefersList] = useState(false);
  const { doses, failed } = useHistory({ from: `${month}-01`, to: lastDateOf(month), medicineId });
  if (failed) return <Notice text={t('unreadable')} />;
  if (!doses) return null;
  if (doses.length === 0) return <Notice kind="info" text={t('emptyMonth')} />;

  const days = summarizeDays(doses);
  const calendarFits = !isLarge && width >= CALENDAR_WIDTH;
  const openDay = date => navigation.navigate(ROUTES.HISTORY_DAY, { date, medicineId });

  return (
    <>
      <AppText tone="soft">{describeCounts(countByStatus(doses))}</AppText>
      {calendarFits && !prefersList ? (
        <MonthCalendar month={month} days={days} onOpenDay={openDay} />
      ) : (
        <MonthList days={days} onOpenDay={openDay} />
      )}
      {calendarFits && (
        <Button
          label={prefersList ? t('asCalendar') : t('asList')}
          onPress={() => setPrefersList(!prefersList)}
        />
      )}
    </>
  );
};

MonthHistory.propTypes = {
  month: PropTypes.string.isRequired,
  medicineId: PropTypes.string,
};
