import { screen } from '@testing-library/react-native';
import { createFlareData } from '@/testing/factories';
import { pressButton, renderApp } from '@/testing/renderApp';

test('flares are listed newest first', async () => {
  await renderApp('/flares', {
    records: {
      flare: [
        createFlareData({ joints: ['left_knee'] }),
        createFlareData({ joints: ['right_knee'], startDate: '2027-01-02', endDate: null }),
      ],
    },
  });

  expect(screen.getAllByRole('button', { name: /knee/ })[0]).toHaveTextContent(/^Right knee/);
});

test('pressing a flare opens its detail', async () => {
  await renderApp('/flares', { records: { flare: [createFlareData({ notes: 'Woke me up' })] } });

  await pressButton(/^Right knee/);

  expect(await screen.findByText('Woke me up')).toBeOnTheScreen();
});

test('a confirmed deletion returns to the list without the flare', async () => {
  await renderApp('/flares', { records: { flare: [createFlareData()] } });
  await pressButton(/^Right knee/);

  await pressButton('Delete flare');
  await pressButton('Yes, delete');

  expect(await screen.findByText('No flares logged yet.')).toBeOnTheScreen();
});

test('a deletion on a slow disk does not show the flare as missing', async () => {
  const { diskStorage } = await renderApp('/flare/flare-0', {
    records: { flare: [createFlareData()] },
  });
  diskStorage.setItem = () => new Promise(() => {});

  await pressButton('Delete flare');
  await pressButton('Yes, delete');

  expect(screen.queryByText('This flare isn’t here')).toBeNull();
});

test('a cancelled deletion keeps the flare', async () => {
  await renderApp('/flare/flare-0', {
    records: { flare: [createFlareData({ notes: 'Woke me up' })] },
  });

  await pressButton('Delete flare');
  await pressButton('Keep it');

  expect(screen.getByText('Woke me up')).toBeOnTheScreen();
});

test('a link to an unknown flare says so', async () => {
  await renderApp('/flare/constructor');

  expect(screen.getByText('This flare isn’t here')).toBeOnTheScreen();
});
