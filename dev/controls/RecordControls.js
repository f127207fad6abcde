import { toStoredValues } from '../../src/database/allRecords';
import { createDatabase } from '../../src/database/createDatabase';
import { resetPhone } from '../phoneState';
import { sampleHousehold } from '../samples/sampleHousehold';
import { yearsOfRecords } from '../samples/yearsOfRecords';
import { chooseFiles } from '../standIns/chooseFiles';
import { clock } from '../standIns/clock';
import { openWithApp } from '../standIns/otherApps';
import { takeStorageFromApp } from '../standIns/storage';
import { Action } from './Action';

const replaceStorage = async values => {
  await createDatabase(takeStorageFromApp()).replaceAll(values);
  window.location.reload();
};

const load = records => replaceStorage(toStoredValues(records));

const reinstall = () => {
  resetPhone();
  return replaceStorage({});
};

const openFile = async () => (await chooseFiles()).forEach(openWithApp);

export const RecordControls = () => (
  <section>
    <h2>Records</h2>
    <Action label="Load the sample household" onClick={() => load(sampleHousehold(clock.now()))} />
    <Action label="Load ten years" onClick={() => load(yearsOfRecords(10, clock.now()))} />
    <Action label="Open a backup with the app" onClick={openFile} />
    <Action label="Fresh install" onClick={reinstall} />
  </section>
);
