import { useDevice } from '../../context/DeviceContext';
import { useShowSheet } from '../../context/SheetContext';
import { wallClockOf } from '../../rules/dates';
import { PickerSheet } from './PickerSheet';

/**
 * `pick({ title, mode, value })` opens the phone's own picker and resolves to a date, a time or
 * null. Android has a dialog for this. iOS has only the wheel, which goes in a sheet.
 */
export const usePicker = () => {
  const { pickers, clock } = useDevice();
  const showSheet = useShowSheet();

  return ({ title, mode, value }) => {
    const request = { title, mode, value: value ?? wallClockOf(clock.now())[mode] };
    return pickers.openDialog ? pickers.openDialog(request) : showSheet(PickerSheet, request);
  };
};
