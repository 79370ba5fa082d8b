import { Keyboard, Lock, Move, RotateCw } from 'lucide-react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

const ENTRIES = [
  { name: 'move', Icon: Move },
  { name: 'rotate', Icon: RotateCw },
  { name: 'lock', Icon: Lock },
  { name: 'keys', Icon: Keyboard },
] as const;

export function HandleLegend(): ReactElement {
  const { t } = useTranslation();

  return (
    <ul className="flex flex-col gap-3 border-t border-divider pt-6 text-sm text-secondary max-md:hidden">
      {ENTRIES.map(({ name, Icon }) => (
        <li key={name} className="flex items-center gap-3">
          <Icon size={18} className="shrink-0 text-accent" />
          {t(`editor.legend.${name}`)}
        </li>
      ))}
    </ul>
  );
}
