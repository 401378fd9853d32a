import { File, Paths } from 'expo-file-system';
import { nativeMediaFiles as mediaFiles } from './mediaFiles';

function createTemporaryFile() {
  const file = new File(Paths.cache, 'picked.jpg');
  file.write('photo');
  return file;
}

afterEach(() => mediaFiles.removeAllFiles());

test('an imported file moves from the cache to the documents directory', async () => {
  const temporaryFile = createTemporaryFile();

  await mediaFiles.importFile(temporaryFile.uri, 'a.jpg');

  expect(await new File(Paths.document, 'media', 'a.jpg').text()).toBe('photo');
  expect(temporaryFile.exists).toBe(false);
});

test('two simultaneous downloads leave one whole file', async () => {
  const content = Uint8Array.of(2, 3).buffer;
  await Promise.all([
    mediaFiles.writeFile('a.jpg', content),
    mediaFiles.writeFile('a.jpg', content),
  ]);

  const uri = await mediaFiles.getUri('a.jpg');

  expect([...(await new File(uri!).bytes())]).toEqual([2, 3]);
});

test('a file that is not stored has no URI', async () => {
  expect(await mediaFiles.getUri('a.jpg')).toBeNull();
});

test('a form part has the fields that React Native’s FormData reads', async () => {
  expect(await mediaFiles.getFormPart('a.m4a', 'audio/mp4')).toEqual({
    uri: `${Paths.document.uri}media/a.m4a`,
    name: 'a.m4a',
    type: 'audio/mp4',
  });
});

test('removing one file keeps the others', async () => {
  await mediaFiles.importFile(createTemporaryFile().uri, 'a.jpg');
  await mediaFiles.importFile(createTemporaryFile().uri, 'b.jpg');

  await mediaFiles.removeFile('a.jpg');

  expect(await mediaFiles.listFileNames()).toEqual(['b.jpg']);
});

test('removing all files leaves none', async () => {
  await mediaFiles.importFile(createTemporaryFile().uri, 'a.jpg');

  await mediaFiles.removeAllFiles();

  expect(await mediaFiles.listFileNames()).toEqual([]);
});

test('only a file in the cache is removed as temporary', async () => {
  const copy = createTemporaryFile();
  const original = new File(Paths.document, 'original.jpg');
  original.write('photo');

  await mediaFiles.removeTemporaryFile(copy.uri);
  await mediaFiles.removeTemporaryFile(original.uri);

  expect([copy.exists, original.exists]).toEqual([false, true]);
});
