import * as namespaces from '.';

const stringsIn = value =>
  typeof value === 'string' ? [value] : Object.values(value).flatMap(stringsIn);

/** The app never tells anyone to take a dose, and uses only words known in all six regions. */
it.each([
  'tome',
  'debe',
  'le toca',
  'fármaco',
  'remedio',
  'notificación',
  'olvidada',
  'atrasada',
  'móvil',
  'celular',
  'pulse',
  'clic',
  'introducir',
  'cancelar',
  'backup',
])('never says "%s"', word => {
  const pattern = new RegExp(`\\b${word}\\b`, 'i');

  expect(stringsIn(namespaces).filter(text => pattern.test(text))).toEqual([]);
});
