import { NativeModules } from 'react-native';

import { display } from './display';

const { activate, deactivate } = NativeModules.ReactNativeKCKeepAwake;

it('keeps the screen awake until it is let go', () => {
  const letSleep = display.keepAwake();
  expect([activate.mock.calls.length, deactivate.mock.calls.length]).toEqual([1, 0]);

  letSleep();

  expect(deactivate).toHaveBeenCalled();
});
