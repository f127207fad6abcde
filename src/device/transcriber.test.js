import { NativeModules } from 'react-native';

import { transcriber } from './transcriber';

const { Transcriber: native, RNPermissions: permissions } = NativeModules;

it('passes the file and the locale to the native module', async () => {
  permissions.request.mockResolvedValueOnce('granted');

  await transcriber.transcribe('/documents/a.m4a', 'es-ES');

  expect(native.transcribe).toHaveBeenCalledWith('/documents/a.m4a', 'es-ES');
});

it('does not start without permission', async () => {
  permissions.request.mockResolvedValueOnce('blocked');

  await expect(transcriber.transcribe('/documents/a.m4a', 'es-ES')).rejects.toThrow(
    'speech_denied'
  );
});

it('asks for no permission just to learn what is available', async () => {
  await transcriber.isAvailable('es-US');

  expect(permissions.request).not.toHaveBeenCalled();
});
