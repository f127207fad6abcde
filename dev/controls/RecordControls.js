import { createDatabase } from '../../src/database/createDatabase';
import { resetPhone } from '../phoneState';
import { sampleHousehold } from '../samples/sampleHousehold';
import { clock } from '../standIns/clock';
import { takeStorageFromApp } from '../standIns/storage';
import { Action } from './Action';

const replaceRecords = async values => {
  await createDatabase(takeStorageFromApp()).replaceAll(values);
  window.location.reload();
};

const reinstall = () => {
  resetPhone();
  return replaceRecords({});
};

export const RecordControls = () => (
  <section>
    <h2>Records</h2>
    <Action
      label="Load the sample household"
      onClick={() => replaceRecords(sampleHousehold(clock.now()))}
    />
    <Action label="Fresh install" onClick={reinstall} />
  </section>
);
