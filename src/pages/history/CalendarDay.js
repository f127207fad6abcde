import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';

import { SPACE, TARGET } from '../../globalStyles';
import { formatDay } from '../../localization/dateText';
import { describeCounts } from '../../localization/doseText';
import { dayOfMonth } from '../../rules/dates';
import { daySummaryShape } from '../../shapes';
import { AppIcon, AppText, Touchable } from '../../widgets';
import { STATUS_LOOKS } from '../doses/statusLooks';

/** A day with no doses has no `summary`, and nothing to open. */
export const CalendarDay = ({ date, summary = null, onPress }) => {
  const number = String(dayOfMonth(date));
  if (!summary) {
    return (
      <View aria-hidden style={localStyles.day}>
        <AppText tone="soft">{number}</AppText>
      </View>
    );
  }

  const { icon, tone } = STATUS_LOOKS[summary.status];
  return (
    <Touchable
      aria-label={`${formatDay(date, date)}: ${describeCounts(summary.counts)}`}
      onPress={onPress}
    >
      <View style={localStyles.day}>
        <AppText variant="strong">{number}</AppText>
        <AppIcon name={icon} tone={tone} />
      </View>
    </Touchable>
  );
};

const localStyles = StyleSheet.create({
  day: { minHeight: TARGET + SPACE.small, alignItems: 'center', paddingVertical: SPACE.tight },
});

CalendarDay.propTypes = {
  date: PropTypes.string.isRequired,
  summary: daySummaryShape,
  onPress: PropTypes.func.isRequired,
};
