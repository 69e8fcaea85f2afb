const DECIMAL_PATTERN = /^[+-]?\d+(\.\d+)?$/;

/**
 * Parses a decimal number as a Japanese IME or a European keypad produces it: full-width digits, "。" or "," for the
 * point, and "ー" or "−" for the sign. Returns NaN for any other text.
 */
export function parseDecimal(text: string): number {
  const normalizedText = text
    .normalize('NFKC')
    .trim()
    .replace(/[。,]/, '.')
    .replace(/^[ー−]/, '-');
  return DECIMAL_PATTERN.test(normalizedText) ? Number(normalizedText) : NaN;
}
