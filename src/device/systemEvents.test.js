import { AccessibilityInfo, AppState, BackHandler } from 'react-native';

import { appState } from './appState';
import { backButton } from './backButton';
import { screenReader } from './screenReader';

it('passes on only the app state that was asked for', () => {
  const listener = jest.fn();
  appState.on('active', listener);

  ['inactive', 'background', 'active'].forEach(AppState.addEventListener.mock.lastCall[1]);

  expect(listener).toHaveBeenCalledTimes(1);
});

it('keeps an intercepted back press from the page underneath', () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  backButton.intercept(() => {});

  expect(addEventListener.mock.lastCall[1]()).toBe(true);
});

it('queues what the screen reader is to say', () => {
  screenReader.announce('Tomada');

  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith('Tomada', {
    queue: true,
  });
});

it('moves the screen reader to nothing that has left the screen', () => {
  screenReader.focus(null);

  expect(AccessibilityInfo.sendAccessibilityEvent).not.toHaveBeenCalled();
});
