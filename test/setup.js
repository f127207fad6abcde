const HOME_ZONE = 'Europe/Madrid';

// The library's own test double: the real one waits for a native measurement.
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default
);

jest.useFakeTimers();
setTimeZone(HOME_ZONE);

afterEach(() => {
  jest.clearAllTimers();
  setTimeZone(HOME_ZONE);
});
