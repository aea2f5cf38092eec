import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { fileSharer } from './fileSharer';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));

afterEach(() => fileSharer.deleteTemporaryFiles());

test('writes the bytes to a file with the given name', async () => {
  const file = new File(await fileSharer.writeTemporaryFile('may.xlsx', Uint8Array.of(1, 2, 3)));
  expect([file.name, [...file.bytesSync()]]).toEqual(['may.xlsx', [1, 2, 3]]);
});

test('replaces an earlier file of the same name', async () => {
  await fileSharer.writeTemporaryFile('may.xlsx', Uint8Array.of(1, 2, 3));
  const uri = await fileSharer.writeTemporaryFile('may.xlsx', Uint8Array.of(4));
  expect([...new File(uri).bytesSync()]).toEqual([4]);
});

test('deletes the temporary files', async () => {
  const uri = await fileSharer.writeTemporaryFile('may.xlsx', Uint8Array.of(1));
  await fileSharer.deleteTemporaryFiles();
  expect(new File(uri).exists).toBe(false);
});

test('deleting succeeds when nothing was written', async () => {
  await expect(fileSharer.deleteTemporaryFiles()).resolves.toBeUndefined();
});

test('passes the file type of both platforms to the share sheet', async () => {
  await fileSharer.shareFile('file:///may.xlsx', { mimeType: 'a/b', uniformTypeIdentifier: 'c.d' });
  expect(shareAsync).toHaveBeenCalledWith('file:///may.xlsx', { mimeType: 'a/b', UTI: 'c.d' });
});
