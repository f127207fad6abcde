import { STATUS } from '../../rules/schedules';

/** Each status has its own shape as well as its colour. */
export const STATUS_LOOKS = {
  [STATUS.TAKEN]: { icon: 'check-circle', tone: 'success' },
  [STATUS.SKIPPED]: { icon: 'close-thick', tone: 'soft' },
  [STATUS.PENDING]: { icon: 'help-box', tone: 'info' },
};
