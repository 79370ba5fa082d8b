import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { usePreview } from '../usePreview';

export function SystemPrompt(): ReactElement | null {
  const prompt = useStore(usePreview().host.systemPrompts.store, ({ prompts }) => prompts[0]);
  if (!prompt) return null;

  return (
    <div className="absolute inset-0 grid place-items-center bg-background/60">
      <div
        role="alertdialog"
        aria-label={prompt.title}
        className="w-[280px] overflow-hidden rounded-tile border border-hairline bg-surface text-center"
      >
        <p className="px-5 pt-5 font-bold text-base leading-5">{prompt.title}</p>
        <p className="px-5 pb-4 pt-2 text-sm text-secondary">{prompt.message}</p>
        {prompt.options.map(({ label, changes }) => (
          <button
            key={label}
            onClick={() => prompt.selectOption({ label, changes })}
            className="h-12 w-full border-t border-hairline font-medium text-base text-info hover:bg-divider active:bg-selection"
          >
            {label}
          </button>
        ))}
      </div>
    </div>
  );
}
