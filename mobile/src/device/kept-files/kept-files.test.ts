import { File, Paths } from 'expo-file-system';

import { keptFiles } from '.';

test('a kept file outlives the cache it came from, until it is dropped', async () => {
  const picked = new File(Paths.cache, 'picked.jpg');
  picked.create();
  picked.write('picture');
  await keptFiles.keep('one', picked.uri);
  await keptFiles.keep('two', picked.uri);
  picked.delete();

  expect(await new File(await keptFiles.uriOf('one')).text()).toBe('picture');
  await keptFiles.drop('one');
  expect(await keptFiles.uriOf('one')).toBeNull();
  await keptFiles.dropAll();
  expect(await keptFiles.uriOf('two')).toBeNull();
});
