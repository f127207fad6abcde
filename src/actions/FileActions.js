import { attachmentPath, foldersOf } from '../database/folders';
import { timestampOf } from '../rules/dates';
import { selectUsedFiles } from '../selectors/files';
import { selectIsSetUp } from '../selectors/profile';
import { newId } from '../utilities/newId';
import { Refusal } from '../utilities/Refusal';
import { mapInTurn } from '../utilities/turns';

/** Moves new files into the app's storage, all or none, and resolves to their attachments. */
const keep =
  (paths, fields) =>
  async (dispatch, getState, { device: { files, clock } }) => {
    const attachments = paths.map(path => {
      const id = newId();
      const file = `${id}.${path.split('.').at(-1)}`;
      return {
        id,
        file,
        durationSec: null,
        transcript: null,
        createdAt: timestampOf(clock.now()),
        ...fields,
      };
    });
    const targets = attachments.map(({ file }) => attachmentPath(files, file));
    try {
      await files.makeFolder(foldersOf(files).attachments);
      await mapInTurn(paths, (path, index) => files.move(path, targets[index]));
    } catch (cause) {
      await Promise.allSettled([...paths, ...targets].map(path => files.remove(path)));
      throw new Refusal('file_not_saved', { cause });
    }
    return attachments;
  };

/**
 * Removes those of these files that no record uses, once the records are safely stored. It never
 * rejects, because the next launch removes whatever is left.
 */
const discardUnused =
  names =>
  (dispatch, getState, { device: { files }, save, inStorageTurn }) =>
    inStorageTurn(async () => {
      if (names.length === 0 || !(await save())) return;
      const used = new Set(selectUsedFiles(getState()));
      const unused = names.filter(name => !used.has(name));
      await Promise.allSettled(unused.map(name => files.remove(attachmentPath(files, name))));
    });

/** Clears away what a kill left behind, such as the photos of a form that was never saved. */
const sweep =
  () =>
  async (dispatch, getState, { device: { files } }) => {
    const names = await files.list(foldersOf(files).attachments).catch(() => []);
    await dispatch(discardUnused(names));
  };

/** Shared files stay while another app may be reading them, unless the records have been erased. */
const clearCache =
  () =>
  (dispatch, getState, { device: { files } }) => {
    const { work, shared } = foldersOf(files);
    const folders = selectIsSetUp(getState()) ? [work] : [work, shared];
    return Promise.allSettled(folders.map(folder => files.remove(folder)));
  };

export const FileActions = { keep, discardUnused, sweep, clearCache };
