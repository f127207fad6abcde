import { jobEdited, jobSlice } from './JobReducer';

it('does not bring a deleted job back as half a record', () => {
  const state = jobSlice.reducer(
    undefined,
    jobEdited({ id: 'gone', changes: { status: 'hecha' } })
  );

  expect(state.ids).toEqual([]);
});
