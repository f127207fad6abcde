import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { DoseActions } from '../../actions/DoseActions';
import { describeWhen } from '../../localization/doseText';
import { idsOf } from '../../rules/lists';
import { isPending } from '../../rules/marking';
import { STATUS } from '../../rules/schedules';
import { selectToday } from '../../selectors/status';
import { doseShape } from '../../shapes';
import { AppText, Button, CardSection, SteadyHeight } from '../../widgets';

export const TakeAll = ({ doses, isMain }) => {
  const { t } = useTranslation('today');
  const dispatch = useDispatch();
  const today = useSelector(selectToday);
  const pending = doses.filter(isPending);

  return (
    <CardSection>
      <SteadyHeight>
        {pending.length > 1 ? (
          <Button
            kind={isMain ? 'main' : 'outline'}
            icon="check-all"
            label={t('takeAll')}
            about={describeWhen(doses[0], today)}
            onPress={() => dispatch(DoseActions.mark(idsOf(pending), STATUS.TAKEN))}
          />
        ) : (
          <View style={{ marginVertical: 'auto' }}>
            <AppText tone="soft">
              {t('markedCount', { marked: doses.length - pending.length, total: doses.length })}
            </AppText>
          </View>
        )}
      </SteadyHeight>
    </CardSection>
  );
};

TakeAll.propTypes = {
  doses: PropTypes.arrayOf(doseShape).isRequired,
  isMain: PropTypes.bool.isRequired,
};
