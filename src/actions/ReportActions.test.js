import { launch } from '../../test/support/launch';
import { sharedText } from '../../test/support/screens';
import { ReportActions } from './ReportActions';

let app;

const reportHtml = async dayCount => {
  await app.dispatch(ReportActions.share({ dayCount }));
  return sharedText(app.device);
};

const reportText = async dayCount => (await reportHtml(dayCount)).replace(/(<[^>]+>|\s)+/g, ' ');

beforeEach(async () => {
  app = await launch();
});

describe('after fifty days', () => {
  beforeEach(async () => {
    await app.add();
    await app.take(...app.doses('2027-01-11'));
    await app.correct(app.doses('2027-01-12')[0], 'omitida', '2027-01-11T07:00');
    await app.returnAt('2027-03-01T12:00');
  });

  it('counts taken, skipped and unmarked doses', async () => {
    expect(await reportText(90)).toContain('Metformina 1 tomada, 1 omitida, 48 sin marcar');
  });

  it('names the days of skipped doses', async () => {
    expect(await reportText(90)).toContain('Días con alguna omitida: 12 de enero.');
  });

  it('goes back only as far as it is asked to', async () => {
    expect(await reportText(30)).toContain('Metformina 30 sin marcar');
  });
});

it('fills the week grid only on the days that have a dose', async () => {
  await app.add({ days: 'weekdays', weekdays: [2], amount: '1/2' });

  expect(await reportText(30)).toContain('Metformina pastillas — media — — — — —');
});

it('says that the person entered all of it', async () => {
  expect(await reportText(30)).toContain('Todos estos datos los anotó la persona.');
});

it('keeps the person’s text as text', async () => {
  await app.add({ name: '<script>A', strength: '<script>B', notes: '<script>C' });
  await app.take(...app.doses());

  expect(await reportHtml(30)).not.toContain('<script');
});
