const HOME_ZONE = 'Europe/Madrid';

// The library's own test double: the real one waits for a native measurement.
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default
);

// @react-navigation/stack causes this warning on import, in every test file that shows a screen.
const { warn } = console;
jest.spyOn(console, 'warn').mockImplementation((...parts) => {
  if (!String(parts[0]).startsWith('InteractionManager has been deprecated')) warn(...parts);
});

jest.useFakeTimers();
setTimeZone(HOME_ZONE);

afterEach(() => {
  jest.clearAllTimers();
  setTimeZone(HOME_ZONE);
});
