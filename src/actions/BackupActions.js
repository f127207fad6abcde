import { readAllRecords, toStoredValues } from '../database/allRecords';
import { packBackup } from '../database/backup/packBackup';
import { unpackBackup } from '../database/backup/unpackBackup';
import { attachmentPath, emptyFolder, foldersOf } from '../database/folders';
import { restoreFinished, restoreRead } from '../reducers/ReminderReducer';
import { dateOf, timestampOf } from '../rules/dates';
import { mapInTurn } from '../utilities/turns';
import { FileActions } from './FileActions';
import { ProfileActions } from './ProfileActions';
import { ReminderActions } from './ReminderActions';
import { andSave } from './saving';

const restoreFolder = files => `${foldersOf(files).work}/restore`;

/** Resolves to the zip, ready for `share`. */
const pack =
  onProgress =>
  async (dispatch, getState, { device, database, inStorageTurn }) => {
    const records = await inStorageTurn(() => readAllRecords(getState(), database));
    const lastExportAt = timestampOf(device.clock.now());
    const { shared } = foldersOf(device.files);
    const zipPath = `${shared}/Todo-a-Mano-${dateOf(lastExportAt)}.zip`;

    await emptyFolder(device.files, shared);
    const profile = { ...records.profile, lastExportAt };
    await packBackup(device, { ...records, profile }, { zipPath, onProgress });
    return { zipPath, lastExportAt, unreadableMonths: records.unreadableMonths };
  };

/** A copy counts as made once it has left the app. `askIfSent` is for when the phone cannot tell. */
const share =
  ({ zipPath, lastExportAt }, askIfSent) =>
  async (dispatch, getState, { device }) => {
    const wasHandedOver = await device.sharing.shareFile(zipPath, 'application/zip');
    if (wasHandedOver ?? (await askIfSent()))
      await dispatch(ProfileActions.update({ lastExportAt }));
  };

/** Unpacks and checks a file opened from another app. No record changes until `restore`. */
const unpack =
  url =>
  async (dispatch, getState, { device }) => {
    const folder = restoreFolder(device.files);
    await emptyFolder(device.files, folder);
    await device.files.receive(url, `${folder}/copy.zip`);
    return unpackBackup(device, `${folder}/copy.zip`, `${folder}/unpacked`);
  };

/** Whatever this fails to remove, the next launch does. */
const discardUnpacked =
  () =>
  (dispatch, getState, { device: { files } }) =>
    files.remove(restoreFolder(files)).catch(() => {});

/** Names are random and files never change, so one that is already here is the same file. */
const bringFilesIn = async (files, unpacked) => {
  const { attachments } = foldersOf(files);
  await files.makeFolder(attachments);
  const here = new Set(await files.list(attachments));
  await mapInTurn(
    unpacked.filter(({ file }) => !here.has(file)),
    ({ file, path }) => files.move(path, attachmentPath(files, file))
  );
};

/**
 * Replaces everything or nothing. The new files go in beside the old ones, one transaction swaps the
 * records, and the launch that follows clears the old files and alerts.
 */
const restore =
  ({ records, unpacked, missingCount }) =>
  async (dispatch, getState, { device, database, reopen }) => {
    try {
      await bringFilesIn(device.files, unpacked);
      await database.replaceAll(toStoredValues(records));
    } catch (error) {
      await dispatch(FileActions.discardUnused(unpacked.map(({ file }) => file)));
      throw error;
    }
    const { store } = await reopen();
    await store?.dispatch(andSave(restoreFinished({ missingCount })));
    await store?.dispatch(ReminderActions.askIfFirstNeeded());
  };

/** The launch that follows finds no records, and so removes every file and alert. */
const eraseAll =
  () =>
  async (dispatch, getState, { database, reopen }) => {
    await database.eraseAll();
    await reopen();
  };

export const BackupActions = {
  pack,
  share,
  unpack,
  discardUnpacked,
  restore,
  dismissRestored: restoreRead,
  eraseAll,
};
