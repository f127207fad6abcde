import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { formatAmount } from '../../localization/amountText';
import { formatDayAndTime } from '../../localization/dateText';
import { describePlan } from '../../localization/medicineText';
import { capitalize } from '../../localization/words';
import { nextDoses } from '../../rules/days';
import { previewMedicine } from '../../rules/medicineChecks';
import { readPlan } from '../../rules/medicineForm/readMedicineForm';
import { isAsNeeded } from '../../rules/schedules';
import { selectDays } from '../../selectors/doses';
import { selectNow, selectToday } from '../../selectors/status';
import { medicineShape } from '../../shapes';
import { newId } from '../../utilities/newId';
import { AppText, Card, CardSection, Lines, Notice, Summary } from '../../widgets';

const DOSES_SHOWN = 3;

/** Says in words what the form will save, so that a wrong choice shows before Guardar. */
export const ReadBack = ({ medicine: saved = null }) => {
  const { t } = useTranslation('medicineForm');
  const { values } = useFormikContext();
  const now = useSelector(selectNow);
  const today = useSelector(selectToday);
  const days = useSelector(selectDays);
  const draft = readPlan(values).value;
  if (!draft) return null;
  if (isAsNeeded(draft)) return <Notice kind="info" text={t('asNeededNote')} />;

  const medicine = previewMedicine(saved, draft, { newId, now, days });
  const doses = nextDoses({ medicine, days, today, now }, DOSES_SHOWN);

  return (
    <Card icon="calendar-clock" title={t('nextDoses')}>
      <CardSection>
        {saved && !saved.active && <AppText tone="info">{t('whilePaused')}</AppText>}
        {doses.length === 0 && <AppText>{t('noNextDoses')}</AppText>}
        {doses.map(dose => (
          <Summary
            key={dose.date + dose.time}
            variant="strong"
            title={capitalize(formatDayAndTime(dose, today))}
            lines={[formatAmount(dose.amount, dose.form)]}
          />
        ))}
      </CardSection>
      <CardSection>
        <Lines tone="soft" lines={describePlan(medicine, today)} />
      </CardSection>
    </Card>
  );
};

ReadBack.propTypes = {
  medicine: medicineShape,
};
