import { ImageManipulator } from 'expo-image-manipulator';
import * as picker from 'expo-image-picker';

import { interruptedPick, pickPhotos, preparePhoto } from '.';

jest.mock('expo-image-picker');
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const chosen = {
  canceled: false,
  assets: [{ uri: 'file:///a.heic', fileName: 'a.heic', fileSize: 9 }],
};
const asPicked = [{ uri: 'file:///a.heic', name: 'a.heic', bytes: 9 }];

test('a denied camera is never opened, and the library needs no permission', async () => {
  picker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  picker.launchImageLibraryAsync.mockResolvedValue(chosen);
  expect(await pickPhotos('camera', 5)).toBe('denied');
  expect(picker.launchCameraAsync).not.toHaveBeenCalled();
  expect(await pickPhotos('library', 5)).toEqual(asPicked);
  expect(picker.launchImageLibraryAsync.mock.calls[0][0]).toMatchObject({
    allowsMultipleSelection: true,
    selectionLimit: 5,
  });
});

test('a choice made while the app was killed is recovered, and a failed one is empty', async () => {
  picker.getPendingResultAsync
    .mockResolvedValueOnce(chosen)
    .mockResolvedValueOnce({ code: 'E', message: 'failed' });
  expect(await interruptedPick()).toEqual(asPicked);
  expect(await interruptedPick()).toEqual([]);
});

test.each([
  [4000, 3000, [[{ width: 2048 }]]],
  [3000, 4000, [[{ height: 2048 }]]],
  [800, 600, []],
])('%i × %i is shrunk by its long edge, and never enlarged', async (width, height, resizes) => {
  const image = {
    width,
    height,
    release: jest.fn(),
    saveAsync: async () => ({ uri: 'file:///small.jpg' }),
  };
  const edit = { resize: jest.fn(), release: jest.fn(), renderAsync: async () => image };
  ImageManipulator.manipulate.mockReturnValue(edit);
  expect(await preparePhoto({ uri: 'file:///a.heic' })).toMatchObject({
    uri: 'file:///small.jpg',
    type: 'image/jpeg',
  });
  expect(edit.resize.mock.calls).toEqual(resizes);
});
