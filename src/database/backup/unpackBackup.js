import { unique } from '../../rules/lists';
import { medicineToForm } from '../../rules/medicineForm/formValues';
import { readPlan } from '../../rules/medicineForm/readMedicineForm';
import { Refusal } from '../../utilities/Refusal';
import { mapInTurn } from '../../utilities/turns';
import { FORMAT_VERSION, migrate } from '../migrations';
import { checkBackup } from './checkBackup';
import { fromBackup } from './fromBackup';
import { MAIN_FILE, fileOfUri, fileUrisIn, findRoot, monthFile } from './layout';

/** `trim` also drops the byte order mark that some editors put first. */
const readJson = (files, path) =>
  files
    .readText(path)
    .then(text => JSON.parse(text.trim()) ?? {})
    .catch(cause => {
      throw new Refusal('backup_unreadable', { cause });
    });

const readBackup = async (files, folder, has) => {
  const { doseMonths, ...main } = await readJson(files, `${folder}${MAIN_FILE}`);
  if (main.version > FORMAT_VERSION) throw new Refusal('backup_newer');
  if (!(main.version >= 1) || !Array.isArray(doseMonths)) throw new Refusal('backup_invalid');
  if (!doseMonths.map(monthFile).every(has)) throw new Refusal('backup_incomplete');

  const months = await mapInTurn(doseMonths, month =>
    readJson(files, `${folder}${monthFile(month)}`)
  );
  const doseEvents = months.flatMap(month => month.doseEvents);
  return migrate({ ...main, doseEvents }, { kind: 'backup', from: main.version });
};

/** A plan with a gap, such as a time with no amount, could not say what its doses are. */
const hasWholePlan = medicine => !readPlan(medicineToForm(medicine)).errors;

/**
 * Unpacks and checks a backup, changing nothing outside `into`. Resolves to its records, its files
 * with where they now lie, and how many files were missing.
 */
export const unpackBackup = async ({ files, archive }, zipPath, into) => {
  const entries = await archive.list(zipPath);
  const root = findRoot(entries);
  const paths = new Set(entries.map(({ path }) => path));
  const has = name => paths.has(`${root}${name}`);
  await archive.unzip(zipPath, into);

  const backup = await readBackup(files, `${into}/${root}`, has);
  checkBackup(backup);
  const records = fromBackup(backup, has);
  if (!records.medicines.every(hasWholePlan)) throw new Refusal('backup_invalid');

  const uris = unique(fileUrisIn(backup));
  return {
    records,
    unpacked: uris
      .filter(has)
      .map(uri => ({ file: fileOfUri(uri), path: `${into}/${root}${uri}` })),
    missingCount: uris.filter(uri => !has(uri)).length,
  };
};
