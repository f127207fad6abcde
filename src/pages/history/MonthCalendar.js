import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAppearance } from '../../context/AppearanceContext';
import { SPACE } from '../../globalStyles';
import { formatWeekday } from '../../localization/dateText';
import { capitalize } from '../../localization/words';
import { WEEKDAYS } from '../../rules/dates';
import { STATUS_ORDER, calendarOf } from '../../rules/history';
import { daySummaryShape } from '../../shapes';
import { AppText, Card, CardSection, IconText } from '../../widgets';
import { STATUS_LOOKS } from '../doses/statusLooks';
import { CalendarDay } from './CalendarDay';

export const MonthCalendar = ({ month, days, onOpenDay }) => {
  const { t } = useTranslation('history');
  const { colors } = useAppearance();
  const { dates, leadingCells } = calendarOf(month);

  return (
    <Card>
      <View aria-hidden style={[localStyles.grid, { backgroundColor: colors.cardHeader }]}>
        {WEEKDAYS.map(weekday => (
          <View key={weekday} style={localStyles.cell}>
            <AppText variant="strong" centered>
              {capitalize(formatWeekday(weekday).slice(0, 2))}
            </AppText>
          </View>
        ))}
      </View>
      <View style={localStyles.grid}>
        {WEEKDAYS.slice(0, leadingCells).map(weekday => (
          <View key={weekday} style={localStyles.cell} />
        ))}
        {dates.map(date => (
          <View key={date} style={localStyles.cell}>
            <CalendarDay
              date={date}
              summary={days.find(day => day.date === date)}
              onPress={() => onOpenDay(date)}
            />
          </View>
        ))}
      </View>
      <CardSection>
        {STATUS_ORDER.map(status => (
          <IconText key={status} {...STATUS_LOOKS[status]}>
            {t(`legend.${status}`)}
          </IconText>
        ))}
      </CardSection>
    </Card>
  );
};

const localStyles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', paddingVertical: SPACE.small },
  cell: { width: '14.28%' },
});

MonthCalendar.propTypes = {
  month: PropTypes.string.isRequired,
  days: PropTypes.arrayOf(daySummaryShape).isRequired,
  onOpenDay: PropTypes.func.isRequired,
};
