import { joinFacts } from '../localization/words';
import { html } from './html';
import { PRINTED_STYLE } from './printedStyle';

/** A whole large-print document. It is black on white, and asks the network for nothing. */
export const printedPage = ({ title, body, footer }) =>
  html`<!doctype html>
    <html lang="es">
      <head>
        <meta charset="utf-8" />
        <meta
          http-equiv="Content-Security-Policy"
          content="default-src 'none'; style-src 'unsafe-inline'"
        />
        <title>${title}</title>
        ${PRINTED_STYLE}
      </head>
      <body>
        <p class="kind">${title}</p>
        ${body}
        <footer>${footer}</footer>
      </body>
    </html>`.markup;

export const printedPerson = ({ name, lines }) =>
  html`<h1>${name}</h1>
    ${lines.map(line => html`<p>${line}</p>`)}`;

/** A line must not end between a number and its unit. */
const unbroken = text => text.replace(/(\d) /g, '$1\u00a0');

export const printedEntry = ({ title, lines = [] }) =>
  html`<div class="entry"><b>${title}</b><span>${unbroken(joinFacts(lines))}</span></div>`;
