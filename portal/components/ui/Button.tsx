import { LoaderCircle } from 'lucide-react';
import type { ComponentProps, ReactElement } from 'react';

const VARIANTS = {
  primary: 'bg-primary text-background',
  secondary: 'bg-selection',
  destructive: 'bg-error text-background',
};

type Variant = keyof typeof VARIANTS;

/** Also for a link that looks like a button. */
export function getButtonClasses(variant: Variant = 'primary'): string {
  return `inline-flex min-h-[52px] items-center justify-center gap-2 rounded-full px-6 py-2 font-bold transition-opacity hover:opacity-85 active:opacity-70 disabled:opacity-60 ${VARIANTS[variant]}`;
}

interface ButtonProps extends Omit<ComponentProps<'button'>, 'className'> {
  variant?: Variant;
  isLoading?: boolean;
}

export function Button({
  variant,
  isLoading = false,
  children,
  ...buttonProps
}: ButtonProps): ReactElement {
  return (
    <button
      type="button"
      disabled={isLoading}
      aria-busy={isLoading}
      className={getButtonClasses(variant)}
      {...buttonProps}
    >
      {isLoading && <LoaderCircle size={20} className="motion-safe:animate-spin" />}
      {children}
    </button>
  );
}
