import { File, Paths } from 'expo-file-system';
import { getLocales } from 'expo-localization';
import { composeAsync } from 'expo-mail-composer';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { deviceDocuments } from './documents';

jest.mock('expo-localization', () => ({ getLocales: jest.fn(() => [{ regionCode: 'US' }]) }));
jest.mock('expo-mail-composer', () => ({ composeAsync: jest.fn() }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const attachment = { fileName: 'Gout-summary.pdf', html: '<p>Summary</p>' };
const getPrintedFile = () => new File(Paths.cache, 'printed.pdf');
const getSharedFile = () => new File(jest.mocked(shareAsync).mock.lastCall![0]);

beforeEach(() => {
  jest.mocked(printToFileAsync).mockImplementation(async (options) => {
    const file = getPrintedFile();
    file.write(options!.html!);
    return { uri: file.uri, numberOfPages: 1 };
  });
});

test('an email attaches the PDF under the document’s file name', async () => {
  await deviceDocuments.composeEmail({ subject: 'Subject', body: 'Body', attachment });

  expect(composeAsync).toHaveBeenCalledWith({
    subject: 'Subject',
    body: 'Body',
    attachments: [expect.stringMatching(/\/Gout-summary\.pdf$/)],
  });
});

test('no copy of a PDF stays where it was printed', async () => {
  await deviceDocuments.sharePdf(attachment);

  expect(getPrintedFile().exists).toBe(false);
});

test('a second PDF with the same name replaces the first', async () => {
  await deviceDocuments.sharePdf(attachment);

  await deviceDocuments.sharePdf({ ...attachment, html: 'Second' });

  expect(await getSharedFile().text()).toBe('Second');
});

test.each([
  ['US', { width: 612, height: 792 }],
  ['GB', { width: 595, height: 842 }],
])('region %s prints at %j points', async (regionCode, expectedSize) => {
  jest.mocked(getLocales).mockReturnValueOnce([{ ...getLocales()[0], regionCode }]);

  await deviceDocuments.sharePdf(attachment);

  expect(printToFileAsync).toHaveBeenLastCalledWith(expect.objectContaining(expectedSize));
});

test.each([
  [0, true],
  [Infinity, false],
])(
  'after a cleanup with modifiedBeforeMs %d, a shared file has exists=%s',
  async (modifiedBeforeMs, expected) => {
    await deviceDocuments.shareTextFile({
      fileName: 'flares.csv',
      mimeType: 'text/csv',
      text: 'a',
    });

    await deviceDocuments.removeTemporaryFiles(modifiedBeforeMs);

    expect(getSharedFile().exists).toBe(expected);
  },
);
