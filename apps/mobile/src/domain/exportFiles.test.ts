import Papa from 'papaparse';
import { createFlareData, createReadingData, createRecord } from '@/testing/factories';
import { createFlaresCsv, createReadingsCsv } from './exportFiles';

const options = { today: '2027-01-15', usesDecimalComma: false };
const metricUnits = { uricUnit: 'mgdl', weightUnit: 'kg' } as const;

function parseRows({ text }: { text: string }) {
  return Papa.parse<Record<string, string>>(text, { header: true }).data;
}

function exportFlare(overrides = {}) {
  return parseRows(createFlaresCsv([createRecord(createFlareData(overrides))], options))[0];
}

test('a flare is one row of readable cells', () => {
  const row = exportFlare({
    endDate: null,
    joints: ['left_big_toe', 'right_knee'],
    triggers: ['alcohol', 'red meat'],
  });

  expect(row).toEqual({
    'Start date': '2026-03-01',
    'End date': '',
    Joints: 'Left big toe, right knee',
    'Severity (0 to 10)': '5',
    Triggers: 'alcohol, red meat',
    Notes: '',
  });
});

test('notes keep their quotes, commas, line breaks and emoji', () => {
  const notes = 'He said "rest, ice";\nthen 痛風 🙂';

  expect(exportFlare({ notes })?.Notes).toBe(notes);
});

test.each(['=1+1', '+1', '- ice\n- rest', '@SUM(A1)', '\t=1+1', ' =1+1', '=1+\n1', '＝1+1'])(
  'the formula-like note %j is marked as text',
  (notes) => {
    expect(exportFlare({ notes })?.Notes).toBe(`'${notes}`);
  },
);

test('a file without records has a byte order mark and its header', () => {
  expect(createReadingsCsv([], metricUnits, options).text).toBe(
    '\uFEFFDate,Time,Type,Value,Unit,Note',
  );
});

test('a reading has its local date and time, and the value that was typed', () => {
  const measuredAt = new Date(2026, 4, 10, 23, 30).toISOString();
  const reading = createRecord(createReadingData({ value: 360 / 59.48, measuredAt }));

  const file = createReadingsCsv([reading], { ...metricUnits, uricUnit: 'umol' }, options);

  expect(parseRows(file)).toEqual([
    {
      Date: '2026-05-10',
      Time: '23:30',
      Type: 'Uric acid',
      Value: '360',
      Unit: 'µmol/L',
      Note: '',
    },
  ]);
});

test('readings are oldest first', () => {
  const readings = [2026, 2024, 2025].map((year) =>
    createRecord(createReadingData({ measuredAt: `${year}-06-01T12:00:00Z`, note: `in ${year}` })),
  );

  const rows = parseRows(createReadingsCsv(readings, metricUnits, options));

  expect(rows.map((row) => row.Note)).toEqual(['in 2024', 'in 2025', 'in 2026']);
});

test('a decimal-comma locale gets decimal commas between semicolons', () => {
  const reading = createRecord(createReadingData({ value: 6.05 }));

  const { text } = createReadingsCsv([reading], metricUnits, {
    ...options,
    usesDecimalComma: true,
  });

  expect(text).toContain(';Uric acid;6,05;mg/dL;');
});
