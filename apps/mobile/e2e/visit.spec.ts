import { addDays, getLocalDate } from '@/domain/dates';
import { expect, test } from './support/fixtures';
import { openYearSummary, shareSummary } from './support/summary';

test('a new appointment leads to an email with the summary attached', async ({ phone }) => {
  const today = getLocalDate(Date.now());
  await phone.signIn('premium');

  await phone.pressButton(/^Appointments/);
  await phone.pressButton('Add appointment');
  await phone.fillField('Doctor or clinic', 'Dr. Okafor');
  await phone.pressButton(/^Date/);
  await phone.completePicker(addDays(today, 3));
  await phone.fillField('Question 1', 'Is <b>& fine?');
  await phone.pressButton('Add medicine');
  await phone.fillField('Medicine name', 'colchicin');
  await phone.pressButton('Colchicine');
  await phone.pressButton('Save appointment');
  await phone.pressButton('Open next appointment');
  await phone.pressButton('Prepare summary');
  const [draft] = await Promise.all([
    phone.page.waitForEvent('popup'),
    phone.pressButton('Email summary'),
  ]);

  await expect(draft.getByRole('heading', { level: 1 })).toContainText('Gout summary for Ray');
  const attachment = draft.getByTitle(`Gout-summary-${today}.pdf`).contentFrame();
  await expect(attachment.getByRole('banner')).toContainText('Dr. Okafor');
  await expect(attachment.getByRole('listitem')).toContainText([
    'Allopurinol, 300 mg daily',
    'Colchicine',
    'Is <b>& fine?',
  ]);
});

test('an appointment saved offline reaches Home on a second phone', async ({
  phone,
  secondPhone,
}) => {
  await secondPhone.signIn('premium', await phone.signIn('premium'));
  await phone.pressButton(/^Appointments/);
  await phone.setOffline(true);

  await phone.pressButton('Add appointment');
  await phone.fillField('Doctor or clinic', 'Riverside Clinic');
  await phone.pressButton('Save appointment');
  await expect(phone.getByText('Riverside Clinic')).toBeVisible();
  await phone.setOffline(false);

  await expect(secondPhone.getByRole('button', /^Appointments.*Riverside Clinic/)).toBeVisible();
});

test('the summary can be shared offline', async ({ phone }) => {
  await phone.signIn('premium');
  await openYearSummary(phone);

  await phone.setOffline(true);

  expect(await shareSummary(phone)).toContain('5.4 mg/dL');
});

test('a misspelled name finds the medicine', async ({ phone }) => {
  await phone.signIn('new');
  await phone.pressButton(/^Medicines/);
  await phone.pressButton('Add medicine');
  await phone.pressButton('Choose a medicine');

  await phone.fillField('Medicine name', 'alopurinol');

  await expect(phone.getByRole('button', 'Allopurinol')).toBeVisible();
});

test('a dose change appears on the uric acid graph', async ({ phone }) => {
  await phone.signIn('history');

  await phone.pressButton(/^Medicines/);
  await phone.pressButton('Change dose of allopurinol');
  await phone.fillField('New dose', '400 mg daily');
  await phone.pressButton('Save new dose');
  await phone.pressButton('Back');
  await phone.openTab('Readings');

  await expect(phone.getByRole('img', /1 medicine change\.$/)).toBeVisible();
  await expect(phone.getByText(/Allopurinol: 300 mg daily → 400 mg daily$/)).toBeVisible();
});

test('touching the graph names the nearest medicine change', async ({ phone }) => {
  await phone.signIn('history');
  await phone.openTab('Readings');
  await phone.getByRole('radio', 'All time').click();

  await phone.getByRole('img', /^Graph of/).click({ position: { x: 80, y: 60 } });

  await expect(phone.getByText(/Allopurinol, 100 mg daily: started$/)).toBeVisible();
});
