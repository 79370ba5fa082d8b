export const COLORS = {
  background: '#060705',
  accent: '#FFC24B',
} as const;
