@import '@fontsource/dm-sans/400.css';
@import '@fontsource/dm-sans/700.css';
@import '@fontsource/inter-tight/700.css';

@tailwind base;
@tailwind components;
@tailwind utilities;

@layer base {
  h1,
  h2,
  h3 {
    @apply font-display font-bold tracking-[-0.015em] [overflow-wrap:anywhere];
  }

  :focus-visible {
    @apply outline outline-2 outline-offset-2 outline-primary;
  }
}

@layer components {
  .field-label {
    @apply text-xs font-bold uppercase tracking-wide text-secondary;
  }

  .field-input {
    @apply min-h-[52px] w-full rounded-row border border-hairline bg-surface px-4 placeholder:text-placeholder aria-[invalid=true]:border-error;
  }
}

/* Keeps the attribution on one line at 320 px, clear of the zoom buttons and the logo. */
.maplibregl-ctrl-attrib {
  @apply max-sm:text-[10px];
}
