import { isOn, logHandOff } from '../phoneState';

export const otherApps = {
  canOpen: async url => isOn(url.split(':')[0]),
  open: async url => logHandOff(url),
  openSettings: async () => logHandOff('Phone settings: the app'),
};
