import type { FilePicker, PickedFile } from '@furrow/mobile/adapters/filePicker/filePicker';

function wrapFile(file: File): PickedFile {
  return {
    name: file.name,
    sizeBytes: file.size,
    readBytes: async (offsetBytes, lengthBytes) =>
      new Uint8Array(await file.slice(offsetBytes, offsetBytes + lengthBytes).arrayBuffer()),
    releaseFile: async () => undefined,
  };
}

export const browserFilePicker: FilePicker = {
  pickFile: () =>
    new Promise((resolve) => {
      const input = document.createElement('input');
      input.type = 'file';
      input.oncancel = () => resolve(null);
      input.onchange = () => resolve(input.files?.[0] ? wrapFile(input.files[0]) : null);
      input.click();
    }),
};
