/** The samples are what each released version really saved. They are never edited or made again. */
import fs from 'node:fs';
import path from 'node:path';

import { FORMAT_VERSION } from '../../src/database/migrations';
import { createFakeDevice } from '../fakes/createFakeDevice';
import { everythingIn, restoreZip } from '../support/backups';
import { launch } from '../support/launch';

const VERSIONS = Array.from({ length: FORMAT_VERSION }, (_, index) => index + 1);

const sample = name => fs.readFileSync(path.join(__dirname, name));

const openStored = async version => {
  const device = createFakeDevice();
  await device.storage.setMany(JSON.parse(sample(`stored-v${version}.json`)));
  return (await everythingIn(await launch(device))).records;
};

const openBackup = async version => {
  const app = await launch();
  await restoreZip(app, new Uint8Array(sample(`backup-v${version}.zip`)));
  return (await everythingIn(app)).records;
};

describe.each(VERSIONS)('version %d', version => {
  it('opens its stored records whole', async () => {
    const records = await openStored(version);

    expect(records).toMatchObject({
      profile: { fullName: 'Carmen Ortega Ruiz', region: 'ES' },
      medicalCard: { allergies: 'Penicilina' },
      emergencyNumbers: [{ number: '112' }],
      medicines: { length: 9 },
      appointments: { length: 4 },
      contacts: { length: 3 },
      jobs: { length: 2 },
      prescriptions: { length: 2 },
    });
    expect(records.doses.filter(({ status }) => status === 'tomada')).toHaveLength(174);
    expect(JSON.stringify(records.details)).toContain('Volver en marzo.');
  });

  it('restores the same records from its backup', async () => {
    expect(await openBackup(version)).toEqual(await openStored(version));
  });
});
