import { createFakeStorage } from '../../test/fakes/createFakeStorage';
import { launch, relaunch, settle } from '../../test/support/launch';
import { selectMedicines } from '../selectors/medicines';
import { openRecords } from './openRecords';

describe('with a medicine saved', () => {
  let app;
  let storage;

  const expectNoWrite = async () => {
    const before = new Map(storage.values);
    await expect(relaunch(app)).rejects.toThrow();
    await settle();
    expect(storage.values).toEqual(before);
  };

  beforeEach(async () => {
    app = await launch();
    await app.add();
    ({ storage } = app.device);
  });

  it('writes nothing after a rejected read', async () => {
    jest.spyOn(storage, 'getItem').mockRejectedValue(new Error('I/O error'));

    await expectNoWrite();
  });

  it('opens whole once the read works again', async () => {
    jest.spyOn(storage, 'getItem').mockRejectedValueOnce(new Error('I/O error'));
    await relaunch(app).catch(() => {});

    expect((await relaunch(app)).select(selectMedicines)).toHaveLength(1);
  });

  it.each(['{"medicines":', '', '[]', '{"medicines":7}'])('writes nothing over %p', async text => {
    storage.values.set('persist:regimen', text);

    await expectNoWrite();
  });

  it('writes nothing over records from a newer version', async () => {
    storage.values.set('format', '99');

    await expectNoWrite();
  });

  it('waits out a slow read', async () => {
    const { getItem } = storage;
    storage.getItem = key =>
      new Promise(resolve => {
        setTimeout(() => resolve(getItem(key)), 30_000);
      });

    const opening = relaunch(app);
    await jest.advanceTimersByTimeAsync(120_000);

    expect((await opening).select(selectMedicines)).toHaveLength(1);
  });
});

describe('migrations', () => {
  const OLD = { format: '1', 'persist:notes': '{"text":"a"}' };
  const initialState = { notes: { text: '' } };
  const appending = letter => ({
    stored: values => ({ 'persist:notes': { text: values['persist:notes'].text + letter } }),
  });

  it('runs them in order', async () => {
    const storage = createFakeStorage(OLD);

    const { slices } = await openRecords(storage, initialState, [appending('b'), appending('c')]);

    expect(slices.notes.text).toBe('abc');
  });

  it('runs each only once', async () => {
    const storage = createFakeStorage(OLD);
    await openRecords(storage, initialState, [appending('b')]);

    const { slices } = await openRecords(storage, initialState, [appending('b')]);

    expect(slices.notes.text).toBe('ab');
  });

  it.each([
    ['throws', () => JSON.parse('{')],
    ['returns damaged records', () => ({ 'persist:notes': { text: 7 } })],
  ])('writes nothing when one %s', async (_, stored) => {
    const storage = createFakeStorage(OLD);

    await expect(
      openRecords(storage, initialState, [appending('b'), { stored }])
    ).rejects.toThrow();

    expect(Object.fromEntries(storage.values)).toEqual(OLD);
  });
});
