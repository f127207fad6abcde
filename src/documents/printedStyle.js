import { html } from './html';

export const PRINTED_STYLE = html`<style>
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
    padding: 4pt 2pt;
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
  .entry {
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
  .bloodType,
  .conditions,
  .contacts,
  .medicines .entry {
    display: inline-block;
    box-sizing: border-box;
    padding-right: 12pt;
    vertical-align: top;
  }
  .bloodType {
    width: 28%;
  }
  .conditions,
  .contacts {
    width: 35.9%;
  }
  .medicines .entry {
    width: 49.9%;
  }
  section h2 {
    font-size: 14pt;
  }
  .medicines b {
    font-size: 16pt;
  }
  .medicines span {
    font-size: 13pt;
  }
  .week th:first-child {
    width: 24%;
  }
  .week {
    table-layout: fixed;
    font-size: 14pt;
  }
</style>`;
