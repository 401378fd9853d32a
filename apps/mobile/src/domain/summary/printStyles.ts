import { PAGE_MARGIN } from '../documents';
import { html } from '../html';

/** Printing drops CSS backgrounds and may drop color, so only text, borders and SVG carry meaning. */
export const printStyles = html`<style>
  @page {
    margin: ${PAGE_MARGIN}pt;
    @bottom-right {
      content: 'Page ' counter(page) ' of ' counter(pages);
      font: 8pt sans-serif;
      color: #444;
    }
  }
  * {
    margin: 0;
    box-sizing: border-box;
  }
  body {
    font:
      10pt/1.35 -apple-system,
      Roboto,
      'Helvetica Neue',
      Arial,
      sans-serif;
    color: #111;
    padding: 0 1pt;
    overflow-wrap: break-word;
    -webkit-text-size-adjust: 100%;
  }
  header {
    border-bottom: 2pt solid #005228;
    padding-bottom: 6pt;
  }
  h1 {
    font-size: 19pt;
    color: #005228;
  }
  h2 {
    font-size: 11pt;
    margin: 12pt 0 4pt;
    break-after: avoid;
  }
  ol,
  ul {
    padding-left: 18pt;
  }
  li {
    margin-bottom: 2pt;
  }
  li,
  tr,
  svg,
  .figures {
    break-inside: avoid;
  }
  small {
    font-size: 8.5pt;
    color: #444;
  }
  .figures,
  .columns {
    display: flex;
    gap: 8pt;
  }
  .figures > *,
  .columns > * {
    flex: 1;
    min-width: 0;
  }
  header + .figures {
    margin-top: 10pt;
  }
  .figures > * {
    border: 0.75pt solid #999;
    border-radius: 5pt;
    padding: 6pt 9pt;
  }
  .figures strong {
    display: block;
    font-size: 14pt;
  }
  .changes {
    font-size: 8.5pt;
    margin-top: 3pt;
  }
  .changes li {
    margin-bottom: 0;
  }
  .typed {
    white-space: pre-wrap;
  }
  .tables {
    break-before: page;
  }
  table {
    width: 100%;
    border-collapse: collapse;
    table-layout: fixed;
    font-size: 9pt;
  }
  th,
  td {
    padding: 2.5pt 6pt 2.5pt 0;
    text-align: left;
    vertical-align: top;
  }
  th {
    border-bottom: 1pt solid #111;
  }
  th:not(:last-child) {
    width: 20%;
  }
  td {
    border-top: 0.5pt solid #bbb;
  }
  .note {
    break-before: avoid;
  }
  .note td {
    border: 0;
    padding: 0 0 3pt 12pt;
    font-style: italic;
  }
  svg {
    display: block;
    width: 100%;
    font-size: 11px;
  }
  .grid {
    stroke: #ccc;
  }
  .band {
    fill: #f0b4ae;
  }
  .goal {
    stroke: #111;
    stroke-width: 1.5;
    stroke-dasharray: 6 4;
  }
  .change {
    stroke: #666;
    stroke-dasharray: 1 3;
  }
  .series {
    fill: none;
    stroke: #005228;
    stroke-linejoin: round;
  }
  .point {
    fill: #005228;
  }
</style>`;
