import type { ByteSource } from '@furrow/core/import';

export interface PickedFile extends ByteSource {
  name: string;
  /** Deletes the picker's copy, never the user's own file. */
  releaseFile(): Promise<void>;
}

export interface FilePicker {
  /** Resolves to null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
}
