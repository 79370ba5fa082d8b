import { createStore, type StoreApi } from 'zustand/vanilla';

import type { WorldState } from './worldState';

interface PromptRequest {
  title: string;
  message: string;
  options: { label: string; changes: Partial<WorldState> }[];
}

interface OpenPrompt extends PromptRequest {
  selectOption(changes: Partial<WorldState>): void;
}

/** The operating system's dialogs. The first of `prompts` is the visible one. */
export interface SystemPrompts {
  store: StoreApi<{ prompts: OpenPrompt[] }>;
  /** Resolves once the `changes` of the selected option have been applied. */
  showPrompt(request: PromptRequest): Promise<void>;
}

export function createSystemPrompts(worldStore: StoreApi<WorldState>): SystemPrompts {
  const store = createStore<{ prompts: OpenPrompt[] }>(() => ({ prompts: [] }));
  return {
    store,
    showPrompt: (request) =>
      new Promise((resolve) => {
        const selectOption = (changes: Partial<WorldState>): void => {
          worldStore.setState(changes);
          store.setState(({ prompts }) => ({ prompts: prompts.slice(1) }));
          resolve();
        };
        store.setState(({ prompts }) => ({ prompts: [...prompts, { ...request, selectOption }] }));
      }),
  };
}
