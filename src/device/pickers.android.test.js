import { NativeModules } from 'react-native';

import { pickers } from './pickers';

const { RNCDatePicker, RNCTimePicker } = NativeModules;

it('gives the picked time on the phone’s clock', async () => {
  const timestamp = new Date('2024-01-15T21:30').getTime();
  RNCTimePicker.open.mockResolvedValueOnce({ action: 'timeSetAction', timestamp });

  expect(await pickers.openDialog({ mode: 'time', value: '08:00' })).toBe('21:30');
});

it('gives null when the dialog is dismissed', async () => {
  RNCDatePicker.open.mockResolvedValueOnce({ action: 'dismissedAction' });

  expect(await pickers.openDialog({ mode: 'date', value: '2027-01-11' })).toBeNull();
});

it('gives null when the dialog cannot open', async () => {
  RNCDatePicker.open.mockRejectedValueOnce(new Error('Not attached to an activity'));

  expect(await pickers.openDialog({ mode: 'date', value: '2027-01-11' })).toBeNull();
});
