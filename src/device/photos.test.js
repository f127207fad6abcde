import { NativeModules } from 'react-native';

import { photos } from './photos';

const { ImagePicker: native, RNPermissions: permissions } = NativeModules;

const answerWith = (launch, response) =>
  launch.mockImplementationOnce((_, reply) => reply(response));

it('gives the path of a photo from the camera', async () => {
  permissions.request.mockResolvedValue('granted');
  answerWith(native.launchCamera, { assets: [{ uri: 'file:///cache/mi%20foto.jpg' }] });

  expect(await photos.take()).toEqual(['/cache/mi foto.jpg']);
});

it('has the library encode photos again, which drops their location', async () => {
  answerWith(native.launchImageLibrary, { assets: [] });

  await photos.choose(3);

  expect(native.launchImageLibrary.mock.lastCall[0]).toMatchObject({
    quality: 0.7,
    selectionLimit: 3,
  });
});

it('gives no photos when the person backs out', async () => {
  answerWith(native.launchImageLibrary, { didCancel: true });

  expect(await photos.choose(1)).toEqual([]);
});

it('rejects when the library reports an error', async () => {
  answerWith(native.launchImageLibrary, { errorCode: 'others' });

  await expect(photos.choose(1)).rejects.toThrow('others');
});
