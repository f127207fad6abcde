import { html } from './html';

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
        <style>
          @page {
            margin: 14mm;
          }
          body {
            margin: 0;
            color: #000;
            font:
              16pt/1.3 Helvetica,
              Roboto,
              Arial,
              sans-serif;
            overflow-wrap: break-word;
          }
          h1 {
            margin: 0;
            font-size: 28pt;
          }
          h2 {
            margin: 14pt 0 5pt;
            border-bottom: 2pt solid;
            color: #8a2f0e;
            font-size: 18pt;
            break-after: avoid;
          }
          p {
            margin: 0;
          }
          b,
          span {
            display: block;
            white-space: pre-line;
          }
          table {
            width: 100%;
            border-collapse: collapse;
          }
          th,
          td {
            padding: 4pt;
            border: 1pt solid #555;
            text-align: center;
          }
          th:first-child {
            text-align: left;
          }
          th span {
            font-weight: normal;
          }
          tr,
          .entry,
          .whole {
            break-inside: avoid;
          }
          footer {
            margin-top: 16pt;
            font-size: 14pt;
          }
          .kind {
            color: #8a2f0e;
            font-weight: bold;
            text-transform: uppercase;
          }
          .entry {
            margin-bottom: 6pt;
          }
          .entry b {
            font-size: 18pt;
          }
          .allergies {
            margin-top: 12pt;
            padding: 0 10pt 4pt;
            border: 3pt solid #b00020;
          }
          .allergies h2 {
            margin-top: 8pt;
            border: 0;
            color: #9e001c;
          }
          .allergies b {
            font-size: 24pt;
          }
          .week {
            font-size: 14pt;
          }
        </style>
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

export const printedEntry = ({ title, lines = [] }) =>
  html`<div class="entry"><b>${title}</b><span>${lines.filter(Boolean).join(' · ')}</span></div>`;
