import { createHash, randomUUID } from 'node:crypto';
import { join } from 'node:path';

import axios from 'axios';
import { Paths } from 'expo-file-system';

import { installFakeModule } from '../../../../test-utils/installFakeModule';
import { expoFileStore } from '../../../fileStore/native/expoFileStore';
import { createApiClient } from '../../createApiClient';
import { expoFileTransfer } from '../expoFileTransfer';

// jest-expo runs expo-file-system's JavaScript over the package's `mocks/FileSystem`, an in-memory
// native module. Each test controls that module's network tasks.

installFakeModule('ExpoCrypto', {
  digest: (algorithm, output, bytes) => output.set(createHash(algorithm).update(bytes).digest()),
  randomUUID,
});

const { FileSystemDownloadTask, FileSystemUploadTask } = jest.requireActual(
  join(require.resolve('expo-file-system/package.json'), '../mocks/FileSystem'),
);
const CHECKSUM_BODY = JSON.stringify({
  sha256: createHash('sha256').update('pixels').digest('hex'),
});
const DOWNLOAD = { path: '/media/photo.jpg', filePath: 'photo.jpg', sessionToken: 'token' };
const UPLOAD = { ...DOWNLOAD, contentType: 'image/jpeg', isRetry: false };

axios.defaults.adapter = async () => ({ status: 200, data: CHECKSUM_BODY });
const apiClient = createApiClient({
  baseUrl: 'https://furrow.example',
  appVersion: '1.0.0',
  fileStore: expoFileStore,
  fileTransfer: expoFileTransfer,
});

/** Resolves when a task starts. As on Android, `cancel` does not settle the task. */
function waitForNativeTask({ prototype }) {
  const cancel = jest.spyOn(prototype, 'cancel');
  return new Promise((onStart) => {
    jest.spyOn(prototype, 'start').mockImplementation(function (_url, file, options) {
      const emitProgress = (progress) => this.emit('progress', progress);
      return new Promise((resolve, reject) =>
        onStart({ file, options, emitProgress, cancel, resolve, reject }),
      );
    });
  });
}

async function startUpload() {
  await expoFileStore.appendText('photo.jpg', 'pixels');
  const nativeTask = waitForNativeTask(FileSystemUploadTask);
  return { result: apiClient.uploadFile(UPLOAD), task: await nativeTask };
}

async function startDownload() {
  const nativeTask = waitForNativeTask(FileSystemDownloadTask);
  return { result: apiClient.downloadFile(DOWNLOAD), task: await nativeTask };
}

beforeEach(() => jest.useFakeTimers());

afterEach(async () => {
  jest.restoreAllMocks();
  await expoFileStore.deleteFile('photo.jpg');
});

test('uploads with PUT in a foreground session', async () => {
  const { task } = await startUpload();

  expect(task.options).toMatchObject({
    httpMethod: 'PUT',
    sessionType: 'foreground',
    headers: { Authorization: 'Bearer token', 'Content-Type': 'image/jpeg' },
  });
  jest.clearAllTimers();
});

test('completes an upload that makes progress for ten minutes', async () => {
  const { result, task } = await startUpload();

  for (let bytesSent = 1; bytesSent <= 30; bytesSent += 1) {
    jest.advanceTimersByTime(20_000);
    task.emitProgress({ bytesSent });
  }
  task.resolve({ status: 200, body: CHECKSUM_BODY });

  await expect(result).resolves.toBeUndefined();
});

test('waits for the send buffer to drain after the last progress event', async () => {
  const { result, task } = await startUpload();

  task.emitProgress({ bytesSent: 350_000 });
  jest.advanceTimersByTime(50_000);
  task.resolve({ status: 200, body: CHECKSUM_BODY });

  await expect(result).resolves.toBeUndefined();
});

test('stores a download that makes progress for ten minutes', async () => {
  const { result, task } = await startDownload();

  for (let bytesWritten = 1; bytesWritten <= 30; bytesWritten += 1) {
    jest.advanceTimersByTime(20_000);
    task.emitProgress({ bytesWritten });
  }
  task.file.write('pixels');
  task.resolve(task.file.uri);
  await result;

  expect(await expoFileStore.readText('photo.jpg')).toBe('pixels');
});

test.each([
  ['an upload', startUpload],
  ['a download', startDownload],
])('cancels %s after 30 s without progress', async (_transfer, startTransfer) => {
  const { result, task } = await startTransfer();

  jest.advanceTimersByTime(30_000);

  await expect(result).rejects.toMatchObject({ code: 'offline' });
  expect(task.cancel).toHaveBeenCalledTimes(1);
});

test('deletes a download that does not match its checksum', async () => {
  const { result, task } = await startDownload();

  task.file.write('<html>');
  task.resolve(task.file.uri);

  await expect(result).rejects.toMatchObject({ code: 'invalid_response' });
  expect([...Paths.cache.list(), ...Paths.document.list()]).toEqual([]);
});

test('deletes the partial file of an interrupted download', async () => {
  const { result, task } = await startDownload();

  task.file.write('pix');
  task.reject(new Error('Connection reset'));

  await expect(result).rejects.toThrow('Connection reset');
  expect(task.file.exists).toBe(false);
});
