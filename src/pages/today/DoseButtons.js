import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { DoseActions } from '../../actions/DoseActions';
import { describeWhen } from '../../localization/doseText';
import { isLongPast } from '../../rules/hoy';
import { isUnmarked } from '../../rules/marking';
import { STATUS } from '../../rules/schedules';
import { selectNow, selectToday } from '../../selectors/status';
import { doseShape } from '../../shapes';
import { AppText, Button, ButtonRow } from '../../widgets';
import { DoseStatus } from '../doses/DoseStatus';

export const DoseButtons = ({ dose, name, isMain }) => {
  const { t } = useTranslation('doses');
  const dispatch = useDispatch();
  const today = useSelector(selectToday);
  const now = useSelector(selectNow);
  const about = t('about', { name, when: describeWhen(dose, today) });
  const isLate = isLongPast(dose, now);
  const mark = status => dispatch(DoseActions.mark([dose.id], status));

  return (
    <>
      {!dose.expected && <AppText tone="info">{t('beforeAdded')}</AppText>}
      {isUnmarked(dose, now) && (
        <DoseStatus
          dose={dose}
          name={name}
          text={isLate ? t('questionBesideButton') : t('question')}
          canCorrect={isLate}
        />
      )}
      <ButtonRow>
        <Button
          kind={isMain ? 'main' : 'outline'}
          icon="check"
          keepsIcon
          label={t('take')}
          about={about}
          onPress={() => mark(STATUS.TAKEN)}
        />
        <Button label={t('skip')} about={about} onPress={() => mark(STATUS.SKIPPED)} />
      </ButtonRow>
    </>
  );
};

DoseButtons.propTypes = {
  dose: doseShape.isRequired,
  name: PropTypes.string.isRequired,
  isMain: PropTypes.bool.isRequired,
};
