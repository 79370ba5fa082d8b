import { COLORS, GLOW_COLORS, RADII } from '@furrow/theme';
import type { Config } from 'tailwindcss';

export default {
  content: { relative: true, files: ['index.html', '{components,pages}/**/*.tsx'] },
  theme: {
    extend: {
      colors: { ...COLORS, glow: GLOW_COLORS },
      fontFamily: { sans: ['DM Sans', 'sans-serif'], display: ['Inter Tight', 'sans-serif'] },
      borderRadius: Object.fromEntries(
        Object.entries(RADII).map(([name, radius]) => [name, `${radius}px`]),
      ),
      backgroundImage: {
        'page-glow': 'radial-gradient(720px 420px at top, var(--tw-gradient-stops))',
        'card-glow': 'radial-gradient(80% 85% at bottom, var(--tw-gradient-stops))',
      },
    },
  },
} satisfies Config;
