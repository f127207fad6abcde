import PropTypes from 'prop-types';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual, useSelector } from 'react-redux';

import { formatTime, periodOf } from '../../localization/dateText';
import { isDue } from '../../rules/hoy';
import { isPending } from '../../rules/marking';
import { selectNow } from '../../selectors/status';
import { doseShape } from '../../shapes';
import { Card } from '../../widgets';
import { DoseRow } from './DoseRow';
import { TakeAll } from './TakeAll';

const PERIOD_ICONS = {
  midnight: 'weather-night',
  dawn: 'weather-night',
  morning: 'weather-sunset-up',
  noon: 'white-balance-sunny',
  afternoon: 'weather-sunset-down',
  night: 'weather-night',
};

const Group = ({ doses }) => {
  const { t } = useTranslation('today');
  const standsOut = useSelector(state => doses.some(dose => isDue(dose, selectNow(state))));
  const time = formatTime(doses[0].time);
  const isLastOne = doses.filter(isPending).length === 1;

  return (
    <Card
      title={standsOut ? t('due', { time }) : time}
      icon={PERIOD_ICONS[periodOf(doses[0].time)]}
      standsOut={standsOut}
    >
      {doses.length > 1 && <TakeAll doses={doses} isMain={standsOut} />}
      {doses.map(dose => (
        <DoseRow key={dose.id} dose={dose} isMain={standsOut && isLastOne} />
      ))}
    </Card>
  );
};

Group.propTypes = {
  doses: PropTypes.arrayOf(doseShape).isRequired,
};

/** The doses that share a time. Marking one draws only its own group again. */
export const DoseGroup = memo(Group, (before, after) => shallowEqual(before.doses, after.doses));
