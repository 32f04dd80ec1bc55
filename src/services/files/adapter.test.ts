import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { files } from './adapter';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const BYTES = new Uint8Array([80, 75, 3, 4]);

function choose(name) {
  const copy = new File(Paths.cache, 'DocumentPicker', name);
  copy.create({ intermediates: true });
  copy.write(BYTES);
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ name, uri: copy.uri }] });
  return copy;
}

test('an export is shared from the cache, in place of the one before', async () => {
  await files.shareZip('first.zip', BYTES);
  await files.shareZip('second.zip', BYTES);
  const kept = new Directory(Paths.cache, 'exports').list();
  expect(kept.map(({ name }) => name)).toEqual(['second.zip']);
  expect([...(await kept[0].bytes())]).toEqual([...BYTES]);
  expect(shareAsync).toHaveBeenLastCalledWith(
    kept[0].uri,
    expect.objectContaining({ mimeType: 'application/zip' }),
  );
});

test('a picked file is read from its copy, which is then discarded', async () => {
  const copy = choose('loop.zip');
  const picked = await files.pick();
  expect(picked).toMatchObject({ name: 'loop.zip', size: 4 });
  expect([...(await picked.read())]).toEqual([...BYTES]);
  picked.discard();
  expect(copy.exists).toBe(false);
});

test('closing the picker gives no file', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await files.pick()).toBeNull();
});

test('clear removes exports and picked copies, and works when there are none', async () => {
  const copy = choose('left.zip');
  await files.shareZip('export.zip', BYTES);
  await files.clear();
  await files.clear();
  expect([copy.exists, new File(Paths.cache, 'exports', 'export.zip').exists]).toEqual([
    false,
    false,
  ]);
});
