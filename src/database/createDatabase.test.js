import { createFakeStorage } from '../../test/fakes/createFakeStorage';
import { createDatabase } from './createDatabase';

let storage;
let database;

const fillDisk = () => jest.spyOn(storage, 'setMany').mockRejectedValue(new Error('Disk full'));

beforeEach(() => {
  storage = createFakeStorage({ old: '1' });
  database = createDatabase(storage);
});

it('stores writes made together in one transaction', async () => {
  const setMany = jest.spyOn(storage, 'setMany');

  database.write('a', 1);
  database.write('b', 2);
  await database.flush();

  expect(setMany.mock.calls).toEqual([[{ a: '1', b: '2' }]]);
});

it('says when a write was not stored', async () => {
  fillDisk();

  database.write('a', 1);

  expect(await database.flush()).toBe(false);
});

it('reads a write that is still waiting', async () => {
  fillDisk();

  database.write('old', 2);

  expect(await database.read('old')).toBe(2);
});

it('tries a failed write again by itself', async () => {
  const fullDisk = fillDisk();
  database.write('a', 1);
  await database.flush();

  fullDisk.mockRestore();
  await jest.advanceTimersByTimeAsync(5000);

  expect(storage.values.get('a')).toBe('1');
});

it('removes a key that is written as null', async () => {
  database.write('old', null);
  await database.flush();

  expect(storage.values.has('old')).toBe(false);
});

it('ignores writes once everything has been replaced', async () => {
  await database.replaceAll({ fresh: 1 });

  database.write('old', 2);
  await database.flush();

  expect(Object.fromEntries(storage.values)).toEqual({ fresh: '1' });
});
