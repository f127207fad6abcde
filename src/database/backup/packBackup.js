import { monthOf } from '../../rules/dates';
import { groupedBy } from '../../rules/lists';
import { mapInTurn } from '../../utilities/turns';
import { attachmentPath, emptyFolder, foldersOf } from '../folders';
import { checkBackup } from './checkBackup';
import {
  ATTACHMENTS_FOLDER,
  DOSES_FOLDER,
  MAIN_FILE,
  fileOfUri,
  fileUrisIn,
  monthFile,
} from './layout';
import { toBackup } from './toBackup';

/** Doses go one month to a file, since the file library holds several copies of what it writes. */
const stepsToFill = async (files, folder, backup) => {
  const { doseEvents, ...main } = backup;
  const months = groupedBy(doseEvents, ({ scheduledAt }) => monthOf(scheduledAt));
  const onDisk = new Set(await files.list(foldersOf(files).attachments));
  const writing = (name, value) => () =>
    files.writeText(`${folder}/${name}`, JSON.stringify(value));
  const copying = uri => () =>
    files.copy(attachmentPath(files, fileOfUri(uri)), `${folder}/${uri}`);

  return [
    () => files.makeFolder(`${folder}/${DOSES_FOLDER}`),
    () => files.makeFolder(`${folder}/${ATTACHMENTS_FOLDER}`),
    writing(MAIN_FILE, { ...main, doseMonths: Object.keys(months) }),
    ...Object.keys(months).map(month => writing(monthFile(month), { doseEvents: months[month] })),
    ...fileUrisIn(backup)
      .filter(uri => onDisk.has(fileOfUri(uri)))
      .map(copying),
  ];
};

/** Writes the records and their files as a zip. `onProgress` gets a fraction from 0 to 1. */
export const packBackup = async ({ files, archive }, records, { zipPath, onProgress }) => {
  const backup = toBackup(records);
  checkBackup(backup);

  const folder = `${foldersOf(files).work}/export`;
  await emptyFolder(files, folder);
  try {
    const steps = await stepsToFill(files, folder, backup);
    await mapInTurn(steps, (step, index) =>
      step().then(() => onProgress(index / steps.length / 2))
    );
    await archive.zip(folder, zipPath, fraction => onProgress((1 + fraction) / 2));
  } finally {
    await files.remove(folder);
  }
};
