import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { saveFromServer } from '.';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: Object.assign(
    jest.fn((folder, name) => ({ uri: `${folder}/${name}` })),
    { downloadFileAsync: jest.fn(async (_url, file) => file) },
  ),
}));
jest.mock('@/auth', () => ({ sessionToken: () => 'secret' }));

test("a file is downloaded with the session's token, then offered for sharing", async () => {
  await saveFromServer('/report.csv', '1/26.csv');
  expect(File.downloadFileAsync).toHaveBeenCalledWith(
    expect.stringMatching(/\/api\/report\.csv$/),
    expect.anything(),
    {
      headers: expect.objectContaining({ Authorization: 'Bearer secret' }),
      idempotent: true,
    },
  );
  expect(shareAsync).toHaveBeenCalledWith('file:///cache/1-26.csv', expect.anything());
});
