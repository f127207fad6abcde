import { NativeModules } from 'react-native';

import { pdf } from './pdf';

const { convert } = NativeModules.HtmlToPdf;

it('gives the path of the PDF', async () => {
  convert.mockResolvedValueOnce({ filePath: '/cache/documento.pdf' });

  expect(await pdf.create('<p>Hola</p>')).toBe('/cache/documento.pdf');
});

it('starts no conversion while another is running', async () => {
  convert.mockReturnValueOnce(new Promise(() => {}));

  pdf.create('<p>Uno</p>');
  pdf.create('<p>Dos</p>');
  await jest.advanceTimersByTimeAsync(0);

  expect(convert).toHaveBeenCalledTimes(1);
});
