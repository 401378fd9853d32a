import { act, screen } from '@testing-library/react-native';
import { libraryDownloaded } from '@/store/contentSlice';
import { createLesson, createLibrary } from '@/testing/contentFactories';
import { premiumActions } from '@/testing/premiumActions';
import { pressButton, renderApp } from '@/testing/renderApp';

const actions = [libraryDownloaded(createLibrary())];

test('a lesson marked complete is ticked in the list', async () => {
  await renderApp('/learn', { actions });
  await pressButton('Start');

  await pressButton('Mark complete');
  await pressButton('Back');

  expect(screen.getByRole('button', { name: 'Crystals, 3 minutes, completed' })).toBeOnTheScreen();
});

test('progress in a lesson that no longer exists is not counted', async () => {
  const lessonProgress = [{ completedAt: '2026-01-01T10:00:00.000Z' }];

  await renderApp('/learn', { actions, records: { lessonProgress } });

  expect(screen.getByText('0 of 2 lessons done')).toBeOnTheScreen();
});

test('a locked lesson opens the Paywall instead of its cached body', async () => {
  await renderApp('/learn', { actions });

  await pressButton('Drinks, 3 minutes, locked');

  expect(await screen.findByRole('button', { name: 'Restore purchases' })).toBeOnTheScreen();
  expect(screen.queryByText('Choose water.')).toBeNull();
});

test('a member continues to the next, premium lesson', async () => {
  await renderApp('/lesson/crystals', { actions: [...actions, ...premiumActions] });

  await pressButton('Drinks, 3 minutes');

  expect(await screen.findByText('Choose water.')).toBeOnTheScreen();
});

test('a numbered list keeps its starting number', async () => {
  const lessons = [createLesson({ body: '3. Rest\n4. Ice' })];

  await renderApp('/lesson/crystals', { actions: [libraryDownloaded(createLibrary({ lessons }))] });

  expect(screen.getByText('4.')).toBeOnTheScreen();
});

test('a link to an unknown lesson says that it is not here', async () => {
  await renderApp('/lesson/unknown', { actions });

  expect(screen.getByText('This lesson isn’t here')).toBeOnTheScreen();
});

test('a failed download can be retried', async () => {
  const { server } = await renderApp('/learn');
  await screen.findByText('Lessons didn’t download');
  server.onGet('/content').reply(200, createLibrary());

  await pressButton('Try again');

  expect(await screen.findByText('The basics')).toBeOnTheScreen();
});

test('offline before the first download, Learn asks for a connection', async () => {
  const { events } = await renderApp('/learn');

  await act(async () => events.emit('connection', false));

  expect(screen.getByText(/^Connect once to download/)).toBeOnTheScreen();
});
