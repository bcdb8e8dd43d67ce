import { Directory, File, Paths } from 'expo-file-system';
import { createCacheFile } from '../testing/setUpFileMocks';
import { deleteAccountFiles, storeAccountFile } from './accountFiles';

test.each([
  ['Order [final] "A" 50%.pdf', 'Order _final_ _A_ 50%.pdf'],
  [`${'क'.repeat(200)}.pdf`, `${'क'.repeat(60)}.pdf`],
])('keeps a file under a name that the file system accepts (%#)', async (name, expectedName) => {
  const uri = await storeAccountFile('tasks/task-1', { uri: createCacheFile(), name });
  expect(new File(uri).name).toBe(expectedName);
});

test('deleting all files leaves the directory that is excluded from iOS backups', async () => {
  await storeAccountFile('tasks/task-1', { uri: createCacheFile(), name: 'Receipt.pdf' });
  await deleteAccountFiles();
  expect(new Directory(Paths.document, 'accountFiles').exists).toBe(true);
});
