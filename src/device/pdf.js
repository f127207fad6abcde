import { generatePDF } from 'react-native-html-to-pdf';

import { createTurns } from '../utilities/turns';

/** The library can run only one conversion at a time. */
const inTurn = createTurns();

/** iOS takes its margins from here, in points. Android takes them from the HTML's @page. */
const MARGIN = 36;

export const pdf = {
  /** Resolves to the path of a new PDF in a temporary folder. */
  create: html =>
    inTurn(async () => {
      const options = { html, fileName: 'documento', bgColor: '#FFFFFF', padding: MARGIN };
      return (await generatePDF(options)).filePath;
    }),
};
