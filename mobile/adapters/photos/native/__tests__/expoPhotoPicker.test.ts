import * as ImagePicker from 'expo-image-picker';

import { expoPhotoPicker } from '../expoPhotoPicker';

jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
}));

test('returns no photos when the user cancels', async () => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await expoPhotoPicker.pickPhotos(6)).toEqual([]);
});

test('returns the selection that was made while the app was killed', async () => {
  ImagePicker.getPendingResultAsync.mockResolvedValue({ assets: [{ uri: 'file:///cache/1.jpg' }] });

  expect(await expoPhotoPicker.getPendingPhotos()).toEqual(['file:///cache/1.jpg']);
});

test('returns no pending photos for an error result', async () => {
  ImagePicker.getPendingResultAsync.mockResolvedValue({ code: 'ERR_FAILED_TO_READ', message: '' });

  expect(await expoPhotoPicker.getPendingPhotos()).toEqual([]);
});
