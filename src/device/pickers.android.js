import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';

import { stringsOf } from '../localization';
import { fromPickerDate, toPickerDate } from './pickerValues';

const t = stringsOf('common');

export const pickers = {
  /** The dialog's own "Cancelar" means "to pay" in Chile and Peru, so it gets the app's words. */
  openDialog: ({ mode, value }) =>
    new Promise(resolve => {
      DateTimePickerAndroid.open({
        mode,
        value: toPickerDate(mode, value),
        is24Hour: false,
        positiveButton: { label: t('accept') },
        negativeButton: { label: t('back') },
        onValueChange: (event, date) => resolve(fromPickerDate(mode, date)),
        onDismiss: () => resolve(null),
        onError: () => resolve(null),
      });
    }),
};
