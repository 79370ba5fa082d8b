import { decodeText } from '@furrow/core/import';
import { useRef, useState, type ReactElement } from 'react';

import { usePreview } from '../usePreview';
import { PanelButton } from './PanelButton';

const MAX_FILE_SIZE_MB = 20;

export function GpxFileButton(): ReactElement {
  const { control } = usePreview();
  const inputRef = useRef<HTMLInputElement>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function loadSelectedFile(input: HTMLInputElement): Promise<void> {
    const file = input.files?.[0];
    // Without this, selecting the same file again fires no change event.
    input.value = '';
    if (!file) return;
    try {
      if (file.size > MAX_FILE_SIZE_MB * 1e6) {
        throw new Error(`The file is larger than ${MAX_FILE_SIZE_MB} MB`);
      }
      await control.loadReplay(file.name, decodeText(new Uint8Array(await file.arrayBuffer())));
      setErrorMessage(null);
    } catch (error) {
      const cause = error instanceof Error ? error.message : String(error);
      setErrorMessage(`Can’t replay ${file.name}. ${cause}`);
    }
  }

  return (
    <>
      <PanelButton label="Replay a GPX file" onClick={() => inputRef.current?.click()} />
      <input
        ref={inputRef}
        type="file"
        accept=".gpx"
        aria-label="GPX file"
        hidden
        onChange={(event) => void loadSelectedFile(event.target)}
      />
      {errorMessage && (
        <p role="alert" className="break-words text-sm text-error">
          {errorMessage}
        </p>
      )}
    </>
  );
}
