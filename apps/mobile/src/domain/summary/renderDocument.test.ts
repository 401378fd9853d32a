import { createSummaryInput } from '@/testing/createSummaryInput';
import {
  createAppointmentData,
  createFlareData,
  createMedicationData,
  createProfileData,
  createReadingData,
  createRecord,
} from '@/testing/factories';
import { convertToCanonical } from '../units';
import { buildSummary } from './buildSummary';
import { renderSummaryDocument } from './renderDocument';
import type { SummaryInput } from './types';

function renderHtml(overrides: Partial<SummaryInput>) {
  return renderSummaryDocument(buildSummary(createSummaryInput(overrides))).html;
}

const uricReadings = [4.5, 8].map((value) =>
  createRecord(createReadingData({ value, measuredAt: '2026-12-01T10:00:00Z' })),
);

test('markup in any of the user’s text is escaped', () => {
  const text = '<script>&';

  const html = renderHtml({
    profile: createProfileData({ displayName: text }),
    flares: [createRecord(createFlareData({ endDate: null, triggers: [text], notes: text }))],
    medications: [
      createRecord(
        createMedicationData({ name: text, dose: text, note: text, startDate: '2026-12-01' }),
      ),
    ],
    appointment: createRecord(
      createAppointmentData({ doctorLabel: text, questions: [text], notes: text }),
    ),
    includesNotes: true,
  });

  expect(html).not.toContain('<script>');
  expect(html).toContain('&#60;script&#62;&#38;');
});

test.each([
  ['mgdl', '6', 'Goal 6.0'],
  ['umol', '400', 'Goal 400.0'],
  ['mmol', '0.40', 'Goal 0.40'],
] as const)(
  'in %s the goal line is at the height of the axis label %s',
  (uricUnit, goalText, expectedLabel) => {
    const uricGoal = convertToCanonical(Number(goalText), uricUnit);

    const html = renderHtml({ uricReadings, profile: createProfileData({ uricUnit, uricGoal }) });

    const axisLabels = [...html.matchAll(/y="([\d.]+)" dy="4" text-anchor="end">([\d.]+)</g)];
    const axisY = axisLabels.find(([, , label]) => Number(label) === Number(goalText))?.[1];
    expect(html).toMatch(new RegExp(`class="goal" d="M\\d+ ${axisY}H`));
    expect(html).toContain(expectedLabel);
  },
);

test('no goal line is drawn without a goal', () => {
  expect(renderHtml({ uricReadings, profile: createProfileData() })).not.toContain('class="goal"');
});

test('an empty account’s document holds no placeholder value', () => {
  expect(renderHtml({})).not.toMatch(/NaN|undefined|null|Infinity/);
});

test('the document says that its data is self-reported', () => {
  expect(renderHtml({})).toContain('Self-reported');
});

test('the time axis of a three-day period labels each day once', () => {
  const html = renderHtml({
    uricReadings,
    period: { startDate: '2026-11-30', endDate: '2026-12-02' },
  });

  expect(html.match(/>1 Dec</g)).toHaveLength(1);
});
