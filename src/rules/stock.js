import { roundAmount } from './amounts';
import { hasDosesFrom, visitComingDays } from './days';
import { hasEnded, isAsNeeded } from './schedules';

const HORIZON_DAYS = 366;

export const isLow = (medicine, today) =>
  medicine.active &&
  !hasEnded(medicine, today) &&
  medicine.remainingDoses !== null &&
  medicine.lowStockAt !== null &&
  medicine.remainingDoses <= medicine.lowStockAt;

const scheduledForecast = (medicine, days, today) => {
  let left = medicine.remainingDoses;
  let lastCovered;
  let firstUncovered;
  const stoppedOn = visitComingDays(
    { medicines: [medicine], days, today, horizonDays: HORIZON_DAYS },
    doses => {
      doses.forEach(dose => {
        left = roundAmount(left - dose.amount);
        if (left >= 0) lastCovered = dose;
        else firstUncovered ??= dose;
      });
      return left < 0;
    }
  );
  if (!firstUncovered) return { lasts: hasDosesFrom(medicine, stoppedOn) ? 'overAYear' : 'toEnd' };
  return { lasts: lastCovered ? 'until' : 'notEnough', lastCovered, firstUncovered };
};

/** How far the stock goes. With no schedule there is no date, only a number of doses. */
export const forecastStock = (medicine, days, today) => {
  const { remainingDoses, dosesPerIntake, active } = medicine;
  if (!remainingDoses || !active || hasEnded(medicine, today)) return { lasts: 'unknown' };
  if (!isAsNeeded(medicine)) return scheduledForecast(medicine, days, today);

  const doseCount = Math.floor(roundAmount(remainingDoses / dosesPerIntake));
  return { lasts: doseCount > 0 ? 'doses' : 'notEnough', doseCount };
};
