import { render } from '@testing-library/react-native';
import { AppRegistry, Linking, NativeModules } from 'react-native';

import { happen, text } from './test/support/screens';

jest.mock('react-native-nitro-modules', () => ({}));

it('starts on the real adapters, and shows the first run', async () => {
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  NativeModules.RNAsyncStorage.getValues.mockResolvedValue([]);
  Linking.getInitialURL.mockResolvedValue(null);

  jest.requireActual('.');
  const [name, getRoot] = registerComponent.mock.lastCall;
  const Root = getRoot();
  render(<Root />);
  await happen();

  expect(name).toBe('TodoAMano');
  expect(text('Es un organizador')).toBeOnTheScreen();
});
