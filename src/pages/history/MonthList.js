import PropTypes from 'prop-types';

import { formatDay } from '../../localization/dateText';
import { describeCounts } from '../../localization/doseText';
import { capitalize } from '../../localization/words';
import { daySummaryShape } from '../../shapes';
import { Card, IconText, ListRow } from '../../widgets';
import { STATUS_LOOKS } from '../doses/statusLooks';

/** The month's days, latest first. */
export const MonthList = ({ days, onOpenDay }) => (
  <Card>
    {[...days].reverse().map(({ date, counts, status }) => (
      <ListRow key={date} title={capitalize(formatDay(date, date))} onPress={() => onOpenDay(date)}>
        <IconText {...STATUS_LOOKS[status]}>{describeCounts(counts)}</IconText>
      </ListRow>
    ))}
  </Card>
);

MonthList.propTypes = {
  days: PropTypes.arrayOf(daySummaryShape).isRequired,
  onOpenDay: PropTypes.func.isRequired,
};
