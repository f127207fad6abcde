/** `missing` lists the URL schemes that no app answers. `opened` lists the URLs handed off. */
export const createFakeOtherApps = () => {
  const fake = {
    missing: [],
    opened: [],
    canOpen: async url => !fake.missing.includes(url.split(':')[0]),
    open: async url => {
      fake.opened.push(url);
    },
    openSettings: () => fake.open('app-settings:'),
  };
  return fake;
};
