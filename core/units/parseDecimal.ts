export type DecimalResult =
  { status: 'valid'; value: number } | { status: 'invalid' | 'ambiguous' };

const DECIMAL_PATTERN = /^(\d+[.,]?\d*|[.,]\d+)$/;

/** "1,250" and "1.250" are 1250 in one country and 1.25 in another. */
const AMBIGUOUS_PATTERN = /^[1-9]\d{0,2}[.,]\d{3}$/;

/** Parses a non-negative number that has a decimal point or a decimal comma. */
export function parseDecimal(text: string): DecimalResult {
  const trimmedText = text.trim();
  if (!DECIMAL_PATTERN.test(trimmedText)) return { status: 'invalid' };
  if (AMBIGUOUS_PATTERN.test(trimmedText)) return { status: 'ambiguous' };
  return { status: 'valid', value: Number(trimmedText.replace(',', '.')) };
}
