import { stringsOf } from '.';
import { dateOf } from '../rules/dates';
import { isMarked } from '../rules/marking';
import { formatDate } from './dateText';

const t = stringsOf('backup');

/** Whose copy it is and what it holds, as paragraphs. */
export const describeBackup = ({ records, unpacked, missingCount }) => [
  t('offer.owner', {
    name: records.profile.fullName,
    date: formatDate(dateOf(records.profile.lastExportAt)),
  }),
  t('offer.contents', {
    medicines: records.medicines.filter(({ deletedAt }) => deletedAt === null).length,
    doses: records.doses.filter(isMarked).length,
    appointments: records.appointments.length,
    contacts: records.contacts.length,
    prescriptions: records.prescriptions.length,
    jobs: records.jobs.length,
    files: unpacked.length,
  }),
  missingCount > 0 && t('missing', { count: missingCount }),
];
