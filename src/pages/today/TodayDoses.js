import { useNavigation } from '@react-navigation/native';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { ROUTES } from '../../routes';
import { selectHoySections } from '../../selectors/doses';
import { selectMedicines } from '../../selectors/medicines';
import { EmptyState, Heading, Notice } from '../../widgets';
import { DoseGroup } from './DoseGroup';

export const TodayDoses = () => {
  const { t } = useTranslation('today');
  const navigation = useNavigation();
  const sections = useSelector(selectHoySections);
  const hasMedicines = useSelector(state => selectMedicines(state).length > 0);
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
        <DoseGroup key={doses[0].time} doses={doses} />
      ))}
    </Fragment>
  ));
};
