import type { FilePicker, PickedFile } from '@furrow/mobile/adapters/filePicker/filePicker';

export function buildPickedFile(name: string, contents: string | Uint8Array): PickedFile {
  const bytes = typeof contents === 'string' ? new TextEncoder().encode(contents) : contents;
  return {
    name,
    sizeBytes: bytes.length,
    readBytes: async (offsetBytes, lengthBytes) =>
      bytes.subarray(offsetBytes, offsetBytes + lengthBytes),
    releaseFile: async () => undefined,
  };
}

export class FakeFilePicker implements FilePicker {
  selectedFile: PickedFile | null = null;

  async pickFile(): Promise<PickedFile | null> {
    return this.selectedFile;
  }
}
