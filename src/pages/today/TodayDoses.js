import { useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import { ROUTES } from '../../routes';
import { selectDueGroupId, selectHoySections } from '../../selectors/doses';
import { selectMedicines } from '../../selectors/medicines';
import { EmptyState, Heading, Notice } from '../../widgets';
import { DoseGroup } from './DoseGroup';

/** `dueRef` is given the group to open at, unless that is the first one anyway. */
export const TodayDoses = ({ dueRef }) => {
  const { t } = useTranslation('today');
  const navigation = useNavigation();
  const sections = useSelector(selectHoySections);
  const hasMedicines = useSelector(state => selectMedicines(state).length > 0);
  const dueId = useSelector(selectDueGroupId);
  const isOnlyToday = sections.every(({ name }) => name === 'today');

  if (!hasMedicines) {
    return (
      <EmptyState
        drawing="medicines"
        text={t('medicines:empty')}
        addLabel={t('medicines:add')}
        onAdd={() => navigation.navigate(ROUTES.MEDICINE_FORM)}
      />
    );
  }
  if (sections.length === 0) return <Notice kind="info" text={t('noDoses')} />;

  return sections.map(({ name, groups }) => (
    <Fragment key={name}>
      {!isOnlyToday && <Heading>{t(`sections.${name}`)}</Heading>}
      {groups.map(doses => (
        <View key={doses[0].time} ref={doses[0].id === dueId ? dueRef : null} collapsable={false}>
          <DoseGroup doses={doses} />
        </View>
      ))}
    </Fragment>
  ));
};

TodayDoses.propTypes = {
  dueRef: PropTypes.shape({}).isRequired,
};
