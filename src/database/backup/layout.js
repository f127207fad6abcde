import { Refusal } from '../../utilities/Refusal';

/** Where things are inside a backup's zip. */
export const MAIN_FILE = 'todo-a-mano.json';
export const DOSES_FOLDER = 'doses';
export const ATTACHMENTS_FOLDER = 'attachments';

/** Ten years of weekly visits, each with ten photos and a voice note, are 6,000 files and 4 GB. */
const LIMITS = { files: 40_000, bytes: 8e9, jsonBytes: 100e6 };

export const monthFile = month => `${DOSES_FOLDER}/${month}.json`;

export const uriOfFile = file => `${ATTACHMENTS_FOLDER}/${file}`;

export const fileOfUri = uri => uri.slice(ATTACHMENTS_FOLDER.length + 1);

export const fileUrisIn = ({ attachments, medicines }) => [
  ...attachments.map(({ fileUri }) => fileUri),
  ...medicines.flatMap(({ photoUri }) => photoUri ?? []),
];

const totalSize = entries => entries.reduce((sum, { size }) => sum + size, 0);

/**
 * Judges a zip by its list of entries, before anything is unpacked. Returns the folder that holds
 * the backup: '' as exported, or 'name/' if someone unpacked it and zipped it again.
 */
export const findRoot = entries => {
  const json = entries.filter(({ path }) => path.endsWith('.json'));
  const isTooLarge =
    entries.length > LIMITS.files ||
    totalSize(entries) > LIMITS.bytes ||
    totalSize(json) > LIMITS.jsonBytes;
  if (isTooLarge) throw new Refusal('backup_too_large');
  if (entries.some(({ isEncrypted }) => isEncrypted)) throw new Refusal('backup_locked');

  const mains = json.filter(({ path }) => path.split('/').at(-1) === MAIN_FILE);
  if (mains.length !== 1)
    throw new Refusal(mains.length === 0 ? 'not_a_backup' : 'several_backups');
  return mains[0].path.slice(0, -MAIN_FILE.length);
};
