import type { LucideIcon } from 'lucide-react';
import type { ComponentProps, ReactElement } from 'react';

interface IconButtonProps extends Omit<ComponentProps<'button'>, 'className'> {
  icon: LucideIcon;
  label: string;
}

export function IconButton({ icon: Icon, label, ...buttonProps }: IconButtonProps): ReactElement {
  return (
    <button
      type="button"
      aria-label={label}
      title={label}
      className="pointer-events-auto relative grid size-12 shrink-0 place-items-center rounded-full border border-hairline bg-glass hover:bg-surface active:opacity-70 disabled:text-white/30 aria-pressed:bg-accent aria-pressed:text-background"
      {...buttonProps}
    >
      <Icon size={20} />
    </button>
  );
}
