import { createHash } from 'node:crypto';

import { sampleHousehold } from '../../dev/samples/sampleHousehold';
import { BackupActions } from '../../src/actions/BackupActions';
import { PhotoActions } from '../../src/actions/PhotoActions';
import { readAllRecords, toStoredValues } from '../../src/database/allRecords';
import { createDatabase } from '../../src/database/createDatabase';
import { createFakeDevice } from '../fakes/createFakeDevice';
import { addAppointment } from './appointments';
import { launch, settle } from './launch';

/** The app with every kind of record, and a photo. */
export const launchHousehold = async () => {
  const device = createFakeDevice();
  await createDatabase(device.storage).replaceAll(
    toStoredValues(sampleHousehold(device.clock.now()))
  );
  const app = await launch(device);
  await app.dispatch(addAppointment({ attachments: await app.dispatch(PhotoActions.take()) }));
  return app;
};

export const exportZip = async ({ dispatch, device }) => {
  const zip = await dispatch(BackupActions.pack(() => {}));
  await dispatch(BackupActions.share(zip));
  return device.files.disk.read(zip.zipPath);
};

export const restoreZip = async ({ dispatch, device }, bytes) => {
  await device.files.disk.put('/inbox/copy.zip', bytes);
  const copy = await dispatch(BackupActions.unpack('/inbox/copy.zip'));
  await dispatch(BackupActions.restore(copy));
  await settle();
  return copy;
};

/** Every record, and the hash of every stored file by name. */
export const everythingIn = async ({ dispatch, device: { files } }) => ({
  records: await dispatch((_, getState, { database }) => readAllRecords(getState(), database)),
  files: Object.fromEntries(
    files.disk
      .pathsIn(files.documentsPath)
      .map(path => [
        path.split('/').at(-1),
        createHash('sha256').update(files.disk.read(path)).digest('hex'),
      ])
  ),
});
