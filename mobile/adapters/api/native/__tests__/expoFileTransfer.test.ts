import { File } from 'expo-file-system';

import { expoFileTransfer } from '../expoFileTransfer';

const REQUEST = {
  url: 'https://furrow.example/media/photo.jpg',
  headers: { Authorization: 'Bearer token' },
  signal: new AbortController().signal,
};

afterEach(() => jest.restoreAllMocks());

test('uploads with PUT in a foreground session', async () => {
  const upload = jest.spyOn(File.prototype, 'upload').mockResolvedValue({ status: 204, body: '' });

  await expoFileTransfer.putFile(REQUEST, 'media/photo.jpg');

  const { url, ...options } = REQUEST;
  expect(upload).toHaveBeenCalledWith(url, {
    ...options,
    httpMethod: 'PUT',
    sessionType: 'foreground',
  });
});

test.each([
  ['iOS', 'Unable to download a file: response has status 404'],
  ['Android', 'Unable to download a file: response has status: 404'],
])('reads the status of a refused download on %s', async (_platform, message) => {
  jest.spyOn(File, 'downloadFileAsync').mockRejectedValue(new Error(message));

  expect(await expoFileTransfer.getFile(REQUEST)).toEqual({ status: 404, body: '' });
});

test('deletes the partial file of an interrupted download', async () => {
  const download = jest.spyOn(File, 'downloadFileAsync').mockImplementation(async (_url, file) => {
    file.write('partial');
    throw new Error('Connection reset');
  });

  await expect(expoFileTransfer.getFile(REQUEST)).rejects.toThrow('Connection reset');

  expect(download.mock.calls[0][1].exists).toBe(false);
});
