import { createStore, type StoreApi } from 'zustand/vanilla';

import type { HostState } from './hostState';

interface PromptOption {
  label: string;
  changes: Partial<HostState>;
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

export function createSystemPrompts(hostStore: StoreApi<HostState>): SystemPrompts {
  const store = createStore<{ prompts: OpenPrompt[] }>(() => ({ prompts: [] }));
  return {
    store,
    showPrompt: (request) =>
      new Promise((resolve) => {
        const selectOption = ({ label, changes }: PromptOption): void => {
          hostStore.setState(changes);
          store.setState(({ prompts }) => ({ prompts: prompts.slice(1) }));
          resolve(label);
        };
        store.setState(({ prompts }) => ({ prompts: [...prompts, { ...request, selectOption }] }));
      }),
  };
}
