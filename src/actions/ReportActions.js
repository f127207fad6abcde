import { reportAsHtml } from '../documents/report';
import { addDays } from '../rules/dates';
import { isInHistory } from '../rules/marking';
import { selectMedicalCard } from '../selectors/medicalCard';
import { selectEveryMedicine } from '../selectors/medicines';
import { selectProfile } from '../selectors/profile';
import { selectNow, selectToday } from '../selectors/status';
import { AppointmentActions } from './AppointmentActions';
import { HistoryActions } from './HistoryActions';
import { ShareActions } from './ShareActions';

/** The last `dayCount` days end today. With an appointment, its open questions are added. */
const share =
  ({ dayCount, appointmentId }) =>
  async (dispatch, getState) => {
    const state = getState();
    const today = selectToday(state);
    const doses = await dispatch(
      HistoryActions.read({ from: addDays(today, 1 - dayCount), to: today })
    );
    const { questions } = await dispatch(AppointmentActions.readDetails(appointmentId));
    const html = reportAsHtml({
      profile: selectProfile(state),
      allergies: selectMedicalCard(state).allergies,
      medicines: selectEveryMedicine(state),
      doses: doses.filter(dose => isInHistory(dose, selectNow(state))),
      questions: questions.filter(({ asked }) => !asked),
      dayCount,
      today,
    });
    await dispatch(ShareActions.pdf(html, `Informe-${today}`));
  };

export const ReportActions = { share };
