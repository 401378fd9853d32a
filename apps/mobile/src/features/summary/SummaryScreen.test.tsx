import { fireEvent, screen } from '@testing-library/react-native';
import { createAppointmentData, createFlareData } from '@/testing/factories';
import { premiumActions } from '@/testing/premiumActions';
import { completePicker, pressButton, pressControl, renderApp } from '@/testing/renderApp';

function openSummary() {
  return renderApp('/summary', {
    actions: premiumActions,
    profile: { displayName: 'Pat' },
    records: {
      appointment: [
        createAppointmentData({ questions: ['When is my next test?'] }),
        createAppointmentData({ date: new Date('2026-11-03T10:00').toISOString() }),
      ],
      flare: [createFlareData({ endDate: '2026-12-01', notes: 'After the party' })],
    },
  });
}

test('the summary opens on the period since the last appointment', async () => {
  await openSummary();

  expect(screen.getByText('3 Nov 2026 – 15 Jan 2027')).toBeOnTheScreen();
});

test('without an appointment in the link, the questions are those of the next one', async () => {
  await openSummary();

  expect(screen.getByText('When is my next test?')).toBeOnTheScreen();
});

test('the email names the chosen period and attaches a dated PDF', async () => {
  const { documents } = await openSummary();

  await pressControl('radio', '6 months');
  await pressButton('Email summary');

  expect(documents.emailDrafts).toMatchObject([
    {
      subject: 'Gout summary for Pat, 16 Jul 2026 – 15 Jan 2027',
      attachment: { fileName: 'Gout-summary-2027-01-15.pdf' },
    },
  ]);
});

test('a custom end date before the start date moves the start date too', async () => {
  await openSummary();

  await pressControl('radio', 'Custom');
  await pressButton(/^To/);
  await completePicker('2026-10-01T00:00');

  expect(screen.getAllByText('Thu 1 Oct 2026')).toHaveLength(2);
});

test('notes reach the PDF only after the switch is turned on', async () => {
  const { documents } = await openSummary();

  await pressButton('Share');
  fireEvent.press(screen.getByRole('switch', { name: 'Include my personal notes' }));
  await pressButton('Share');

  expect(documents.sharedPdfs.map(({ html }) => html.includes('After the party'))).toEqual([
    false,
    true,
  ]);
});

test('without a mail account, "Email summary" opens the share sheet', async () => {
  const { documents } = await openSummary();
  jest.spyOn(documents, 'canComposeEmail').mockResolvedValue(false);

  await pressButton('Email summary');

  expect(documents).toMatchObject({ emailDrafts: [], sharedPdfs: [expect.anything()] });
});

test('a failure to print is reported', async () => {
  const { documents } = await openSummary();
  jest.spyOn(documents, 'composeEmail').mockRejectedValue(new Error('ENOSPC'));

  await pressButton('Email summary');

  expect(await screen.findByText(/We couldn’t prepare the PDF/)).toBeOnTheScreen();
});
