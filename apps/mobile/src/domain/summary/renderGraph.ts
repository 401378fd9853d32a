import { formatDateWithYear } from '../dateFormats';
import {
  type ChangeMarker,
  getMarkerPath,
  layOutChangeMarkers,
  layOutFlareBands,
} from '../graphOverlays';
import { html, type Markup } from '../html';
import type { MedicationChange } from '../medicationChanges';
import { formatCount } from '../text';
import { layOutTrendGraph, type TrendGraphLayout } from '../trendGraph';
import { formatValue, units } from '../units';
import { emptyTexts } from './emptyTexts';
import type { SummaryGraph } from './types';

const WIDTH = 700;
const HEIGHT = 260;
/** The right margin holds the goal's label, and the top one the markers, so the line crosses neither. */
const AREA = { left: 36, right: WIDTH - 68, top: 28, bottom: HEIGHT - 46 };
/** Wide enough for a label such as "10–12". */
const LABEL_SPACING = 32;
/** More would push the questions off the first page. */
export const MAX_LISTED_CHANGE_COUNT = 6;

const legend = html`<g transform="translate(${AREA.left} ${HEIGHT - 16})">
  <circle class="point" cx="5" cy="6" r="3.5" /><text x="15" y="10">Reading</text>
  <rect class="band" x="80" width="10" height="12" /><text x="96" y="10">Flare</text>
  <path d="${getMarkerPath(150, 1)}" /><text x="161" y="10">Medicine change</text>
</g>`;

function renderAxes({ valueTicks, timeTicks }: TrendGraphLayout): Markup[] {
  return [
    ...valueTicks.flatMap(({ y, label }) => [
      html`<path class="grid" d="M${AREA.left} ${y}H${AREA.right}" />`,
      html`<text x="${AREA.left - 8}" y="${y}" dy="4" text-anchor="end">${label}</text>`,
    ]),
    ...timeTicks.flatMap(({ x, label }) => [
      html`<path class="grid" d="M${x} ${AREA.bottom}v5" />`,
      html`<text x="${x}" y="${AREA.bottom + 18}" text-anchor="middle">${label}</text>`,
    ]),
  ];
}

function renderGoal({ goal, unit }: SummaryGraph, { goalY }: TrendGraphLayout): Markup[] {
  if (goal === null) return [];
  const label = `Goal ${formatValue(goal, unit)}`;
  return [
    html`<path class="goal" d="M${AREA.left} ${goalY}H${AREA.right}" />`,
    html`<text x="${AREA.right + 8}" y="${goalY}" dy="4" font-weight="bold">${label}</text>`,
  ];
}

function renderSeries({ polyline, points, isDense }: TrendGraphLayout): Markup[] {
  const dottedPoints = isDense ? points.slice(-1) : points;
  return [
    html`<polyline class="series" stroke-width="${isDense ? 1 : 2}" points="${polyline}" />`,
    ...dottedPoints.map(({ x, y }) => html`<circle class="point" cx="${x}" cy="${y}" r="3.5" />`),
  ];
}

function renderBand({ x, width }: { x: number; width: number }): Markup {
  return html`<path class="band" d="M${x} ${AREA.top}h${width}V${AREA.bottom}H${x}z" />`;
}

function renderMarker({ x }: ChangeMarker): Markup[] {
  return [
    html`<path d="${getMarkerPath(x, AREA.top - 12)}" />`,
    html`<path class="change" d="M${x} ${AREA.top}V${AREA.bottom}" />`,
  ];
}

function renderMarkerLabel({ x, firstIndex, changes }: ChangeMarker): Markup {
  const lastNumber = firstIndex + changes.length;
  const label = changes.length > 1 ? `${firstIndex + 1}–${lastNumber}` : lastNumber;
  return html`<text x="${x}" dx="-3" y="${AREA.top - 16}">${label}</text>`;
}

function renderPlot(graph: SummaryGraph): Markup {
  const layout = layOutTrendGraph({ ...graph, area: AREA });
  const { flareRanges, medicationChanges } = graph.overlays;
  const layers = [
    layOutFlareBands(flareRanges, layout.getX).map(renderBand),
    renderAxes(layout),
    layOutChangeMarkers(medicationChanges, layout.getX, 1).map(renderMarker),
    layOutChangeMarkers(medicationChanges, layout.getX, LABEL_SPACING).map(renderMarkerLabel),
    renderSeries(layout),
    renderGoal(graph, layout),
    legend,
  ];
  return html`<svg viewBox="0 0 ${WIDTH} ${HEIGHT}">${layers}</svg>`;
}

/** Lists the latest changes under the numbers of their markers. */
function renderChangeList(changes: MedicationChange[]): Markup {
  const omittedCount = Math.max(0, changes.length - MAX_LISTED_CHANGE_COUNT);
  const omissionText = `For ${formatCount(omittedCount, 'earlier change')}, see “Medicines taken”.`;
  const items = changes
    .slice(omittedCount)
    .map(({ date, description }) => html`<li>${description} · ${formatDateWithYear(date)}</li>`);
  return html`<ol class="changes" start="${omittedCount + 1}">
      ${items}
    </ol>
    ${omittedCount > 0 ? html`<small>${omissionText}</small>` : null}`;
}

export function renderGraph(graph: SummaryGraph): Markup {
  return html`<h2>Uric acid (${units[graph.unit].label}), flares and medicine changes</h2>
    ${graph.readings.length > 0 ? renderPlot(graph) : html`<p>${emptyTexts.graph}</p>`}
    ${renderChangeList(graph.overlays.medicationChanges)}`;
}
