import { pressEach, queryControl, queryText, showHoy, text } from '../support/screens';

beforeEach(async () => {
  await showHoy({ region: 'CL' });
  await pressEach('Más', 'SOS');
});

it('has no preset number, not even as an example', () => {
  expect(queryControl('Llamar')).toBeNull();
  expect(queryText(/\d/)).toBeNull();
});

it('asks for the local number', () => {
  expect(text('Agregue su número local.')).toBeOnTheScreen();
});
