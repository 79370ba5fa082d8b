import type { AccountContext } from '../accountContext';
import type { StoredState } from '../storage/storedState';

/** The state of open editors or forms, stored so that it survives a kill. */
export interface UnsavedInputs<Input> {
  getInput(key: string): Input | undefined;
  /** A null `input` deletes the stored one. */
  saveInput(key: string, input: Input | null): Promise<void>;
}

export function createUnsavedInputs<Input>(
  { errorLog }: AccountContext,
  { store, updateState }: StoredState<Record<string, Input>>,
): UnsavedInputs<Input> {
  return {
    getInput: (key) => store.getState()[key],

    async saveInput(key, input) {
      // The screen still holds `input`, so a failure is only logged.
      await updateState((inputs) => {
        const { [key]: previousInput, ...otherInputs } = inputs;
        if (input) return { ...otherInputs, [key]: input };
        return previousInput ? otherInputs : inputs;
      }).catch((error: unknown) => errorLog.logError('saveUnsavedInput', error));
    },
  };
}
