import type { EmailDraft, PdfDocument } from '../documents';
import { html, type Markup } from '../html';
import { emptyTexts } from './emptyTexts';
import { printStyles } from './printStyles';
import { renderGraph } from './renderGraph';
import type { Summary, SummaryFigure, SummaryTable } from './types';

/** Keeps the line breaks and writing direction of text that the user typed. */
function renderTypedText(text: string): Markup {
  return html`<span class="typed" dir="auto">${text}</span>`;
}

function renderFigures(figures: SummaryFigure[]): Markup {
  const items = figures.map(
    ({ label, value, detail }) =>
      html`<p>${label}<strong>${value}</strong><small>${detail}</small></p>`,
  );
  return html`<div class="figures">${items}</div>`;
}

function renderMedicines({ medicines }: Summary): Markup {
  if (medicines.length === 0) return html`<p>${emptyTexts.medicines}</p>`;
  return html`<ul>
    ${medicines.map(({ text, detail }) => html`<li><b>${text}</b> <small>${detail}</small></li>`)}
  </ul>`;
}

function renderQuestions({ questions }: Summary): Markup {
  if (questions.length === 0) return html`<p>${emptyTexts.questions}</p>`;
  return html`<ol>
    ${questions.map((question) => html`<li>${renderTypedText(question)}</li>`)}
  </ol>`;
}

function renderAppointmentNotes({ appointmentNotes }: Summary): Markup | null {
  if (appointmentNotes === null) return null;
  return html`<h2>My notes</h2>
    <p>${renderTypedText(appointmentNotes)}</p>`;
}

function renderRow({ cells, note }: SummaryTable['rows'][number]): Markup[] {
  const row = html`<tr>
    ${cells.map((cell) => html`<td>${cell}</td>`)}
  </tr>`;
  if (note === null) return [row];
  return [
    row,
    html`<tr class="note">
      <td colspan="${cells.length}">${renderTypedText(note)}</td>
    </tr>`,
  ];
}

function renderTable({ title, columns, rows }: SummaryTable): Markup {
  return html`<h2>${title} (${rows.length})</h2>
    <table>
      <thead>
        <tr>
          ${columns.map((column) => html`<th>${column}</th>`)}
        </tr>
      </thead>
      <tbody>
        ${rows.map(renderRow)}
      </tbody>
    </table>`;
}

export function renderSummaryDocument(summary: Summary): PdfDocument {
  const { title, periodText, appointmentText, tables } = summary;
  const page = html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title}</title>
        ${printStyles}
      </head>
      <body>
        <header>
          <h1>${title}</h1>
          <p><b>Period:</b> ${periodText}</p>
          ${appointmentText && html`<p><b>Appointment:</b> ${appointmentText}</p>`}
          <small>${summary.disclaimer}</small>
        </header>
        ${renderFigures(summary.highlights)} ${renderGraph(summary.graph)}
        <h2>Remission measures today</h2>
        ${renderFigures(summary.remission)}
        <div class="columns">
          <section>
            <h2>Current medicines</h2>
            ${renderMedicines(summary)}
          </section>
          <section>
            <h2>My questions</h2>
            ${renderQuestions(summary)}
          </section>
        </div>
        ${renderAppointmentNotes(summary)}
        ${tables.length > 0 ? html`<div class="tables">${tables.map(renderTable)}</div>` : null}
      </body>
    </html>`;
  return { fileName: summary.fileName, html: page.source };
}

/** The figures stay in the attachment, because a mail app shows the body in its previews. */
export function createSummaryEmail(summary: Summary): EmailDraft {
  return {
    subject: `${summary.title}, ${summary.periodText}`,
    body: `Hello,\n\nMy gout summary for ${summary.periodText} is attached. I recorded the information myself in the Evenstep app.\n\nThank you.`,
    attachment: renderSummaryDocument(summary),
  };
}
