/** The start of the current minute. */
export const selectNow = state => state.status.now;

export const selectToday = state => state.status.today;

export const selectWriteFailed = state => state.status.writeFailed;

export const selectLastMark = state => state.status.lastMark;

export const selectDetailsRevision = state => state.status.detailsRevision;

export const selectVisit = state => state.status.visit;
