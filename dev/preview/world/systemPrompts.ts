import { createStore, type StoreApi } from 'zustand/vanilla';

import type { WorldState } from './worldState';

interface PromptOption {
  label: string;
  changes: Partial<WorldState>;
}

interface PromptRequest {
  title: string;
  message: string;
  options: PromptOption[];
}

interface OpenPrompt extends PromptRequest {
  selectOption(option: PromptOption): void;
}

/** The operating system's dialogs. The first of `prompts` is the visible one. */
export interface SystemPrompts {
  store: StoreApi<{ prompts: OpenPrompt[] }>;
  /** Applies the `changes` of the selected option, and resolves to its label. */
  showPrompt(request: PromptRequest): Promise<string>;
}

export function createSystemPrompts(worldStore: StoreApi<WorldState>): SystemPrompts {
  const store = createStore<{ prompts: OpenPrompt[] }>(() => ({ prompts: [] }));
  return {
    store,
    showPrompt: (request) =>
      new Promise((resolve) => {
        const selectOption = ({ label, changes }: PromptOption): void => {
          worldStore.setState(changes);
          store.setState(({ prompts }) => ({ prompts: prompts.slice(1) }));
          resolve(label);
        };
        store.setState(({ prompts }) => ({ prompts: [...prompts, { ...request, selectOption }] }));
      }),
  };
}
