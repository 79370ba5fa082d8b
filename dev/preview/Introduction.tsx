import type { ReactElement } from 'react';

import { AppIcon } from './AppIcon';
import { WatchOnWrist } from './watch/WatchOnWrist';

const STEPS = [
  { action: 'Start hunt', detail: 'on the watch or the phone.' },
  { action: 'Double-tap the watch.', detail: 'A find lands on the map. One tap drops a flag.' },
  { action: 'Walk lanes', detail: 'in the controls, at 10× to see the trail grow.' },
  { action: 'Stop and dig,', detail: 'then log a find with a photo.' },
  { action: 'Kill and relaunch the app.', detail: 'Nothing is lost.' },
  { action: 'End hunt', detail: 'for its summary, and replay it from History.' },
];

export function Introduction(): ReactElement {
  return (
    <header className="flex flex-col gap-4">
      <div className="flex items-center gap-3">
        <AppIcon sizePx={40} />
        <h1 className="font-display text-3xl">Furrow</h1>
      </div>
      <p className="text-base text-secondary">
        Records metal detecting hunts and logs finds. This is the real app, on a simulated phone in
        a simulated field.
      </p>
      <WatchOnWrist />
      <h2 className="mt-2 font-bold text-xs uppercase tracking-wide text-secondary">Try this</h2>
      <ol className="flex flex-col gap-3">
        {STEPS.map(({ action, detail }, index) => (
          <li key={action} className="flex gap-3 text-sm text-secondary">
            <span className="grid size-6 shrink-0 place-items-center rounded-full bg-accent/15 font-bold text-xs text-accent">
              {index + 1}
            </span>
            <p className="pt-0.5">
              <span className="font-bold text-foreground">{action}</span> {detail}
            </p>
          </li>
        ))}
      </ol>
    </header>
  );
}
