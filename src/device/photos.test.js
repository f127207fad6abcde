import { NativeModules } from 'react-native';

import { photos } from './photos';

const { ImagePicker: native, RNPermissions: permissions, RNFSManager: disk } = NativeModules;

const answerWith = (launch, response) =>
  launch.mockImplementationOnce((_, reply) => reply(response));

it('gives the path of a photo from the camera', async () => {
  permissions.request.mockResolvedValue('granted');
  answerWith(native.launchCamera, {
    assets: [{ uri: 'file:///cache/mi%20foto.jpg', width: 9, fileSize: 9 }],
  });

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

it('rejects a photo that could not be written', async () => {
  answerWith(native.launchImageLibrary, { assets: [{ uri: 'file:///cache/a.jpg', width: -1 }] });

  await expect(photos.choose(1)).rejects.toThrow('empty');
});

it('removes the spare copy that the library leaves behind', async () => {
  const names = ['rn_image_picker_lib_temp_1.jpg', 'rn_image_picker_lib_temp_2.jpg', 'shared'];
  disk.exists.mockResolvedValue(true);
  disk.readDir.mockResolvedValue(names.map(name => ({ name })));
  answerWith(native.launchImageLibrary, {
    assets: [{ uri: `file:///cache/${names[0]}`, width: 9, fileSize: 9 }],
  });

  await photos.choose(1);

  expect(disk.unlink.mock.calls).toEqual([[`/cache/${names[1]}`]]);
});
