import { createListeners } from '../../test/fakes/createListeners';
import { isOn, logHandOff } from '../phoneState';
import { files } from './files';

const openedFiles = createListeners();

/** Plays "Abrir con Todo a Mano" on a file from the browser's chooser. */
export const openWithApp = async file => {
  const path = `/inbox/${file.name}`;
  files.disk.contents.set(path, await file.bytes());
  openedFiles.emit(path);
};

export const otherApps = {
  canOpen: async url => isOn(url.split(':')[0]),
  open: async url => logHandOff(url),
  openSettings: async () => logHandOff('Phone settings: the app'),
  onFileOpened: openedFiles.add,
};
