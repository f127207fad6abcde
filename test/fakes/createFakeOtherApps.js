import { createListeners } from './createListeners';

/** `missing` lists the URL schemes that no app answers. `opened` lists the URLs handed off. */
export const createFakeOtherApps = () => {
  const openedFiles = createListeners();
  const fake = {
    missing: [],
    opened: [],
    canOpen: async url => !fake.missing.includes(url.split(':')[0]),
    open: async url => {
      fake.opened.push(url);
    },
    openSettings: () => fake.open('app-settings:'),
    onFileOpened: openedFiles.add,
    openFile: openedFiles.emit,
  };
  return fake;
};
