export type DecimalResult =
  { status: 'valid'; value: number } | { status: 'invalid' | 'ambiguous' };

const DECIMAL_PATTERN = /^(\d+([.,]\d*)?|[.,]\d+)$/;
const FRACTION_PATTERN = /^(?:(\d+)[ -]+)?(\d\d?)\/(\d\d?)$/;
const FRACTIONS_BY_SYMBOL: Record<string, string> = { '¼': '1/4', '½': '1/2', '¾': '3/4' };

/** "1,250" and "1.250" are 1250 in one country and 1.25 in another. */
const AMBIGUOUS_PATTERN = /^[1-9]\d{0,2}([.,])\d{3}$/;

function parseFraction(text: string): DecimalResult {
  const asciiText = text.replace(/[¼½¾]/, (symbol) => ` ${FRACTIONS_BY_SYMBOL[symbol]}`).trim();
  const [, whole = 0, numerator, denominator] = FRACTION_PATTERN.exec(asciiText) ?? [];
  const fraction = Number(numerator) / Number(denominator);
  return fraction < 1
    ? { status: 'valid', value: Number(whole) + fraction }
    : { status: 'invalid' };
}

/**
 * Parses a non-negative number that has a decimal point, a decimal comma or a fraction. The
 * locale's own `decimalSeparator` is never ambiguous.
 */
export function parseDecimal(text: string, decimalSeparator: string | null = null): DecimalResult {
  const trimmedText = text.trim();
  if (!DECIMAL_PATTERN.test(trimmedText)) return parseFraction(trimmedText);
  const [, separator] = AMBIGUOUS_PATTERN.exec(trimmedText) ?? [];
  if (separator && separator !== decimalSeparator) return { status: 'ambiguous' };
  return { status: 'valid', value: Number(trimmedText.replace(',', '.')) };
}
