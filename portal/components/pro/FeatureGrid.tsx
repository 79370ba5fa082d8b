import { Archive, CloudDownload, Flame, Grid3x3, Layers, ShieldCheck } from 'lucide-react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

const FEATURES = [
  { name: 'overlays', Icon: Layers, classes: 'border-accent/30 from-glow-accent/30 text-accent' },
  { name: 'heatmap', Icon: Flame, classes: 'border-relic/30 from-glow-relic/30 text-relic' },
  { name: 'tools', Icon: Grid3x3, classes: 'border-flag/30 from-glow-flag/25 text-flag' },
  { name: 'offline', Icon: CloudDownload, classes: 'border-info/30 from-glow-info/30 text-info' },
  {
    name: 'compliance',
    Icon: ShieldCheck,
    classes: 'border-success/30 from-glow-success/25 text-success',
  },
  { name: 'export', Icon: Archive, classes: 'border-token/30 from-glow-token/30 text-token' },
] as const;

export function FeatureGrid(): ReactElement {
  const { t } = useTranslation();

  return (
    <ul className="grid gap-3 sm:grid-cols-2 sm:gap-4 lg:grid-cols-3">
      {FEATURES.map(({ name, Icon, classes }) => (
        <li key={name} className={`rounded-card border bg-card-glow p-6 ${classes}`}>
          <Icon size={28} strokeWidth={1.75} />
          <h3 className="mt-5 text-xl text-foreground">{t(`features.items.${name}.title`)}</h3>
          <p className="mt-1 text-secondary">{t(`features.items.${name}.message`)}</p>
        </li>
      ))}
    </ul>
  );
}
