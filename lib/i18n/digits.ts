export const DIGIT_STYLES = ['arabicIndic', 'western'] as const;
export type DigitStyle = (typeof DIGIT_STYLES)[number];

const ARABIC_INDIC_ZERO = 0x0660;
const PERSIAN_ZERO = 0x06f0;

const ARABIC_DECIMAL_SEPARATOR = '\u066B';
const ARABIC_THOUSANDS_SEPARATOR = '\u066C';

function convertToAsciiDigits(text: string): string {
  return text
    .replace(/[\u0660-\u0669]/g, (digit) => String(digit.charCodeAt(0) - ARABIC_INDIC_ZERO))
    .replace(/[\u06F0-\u06F9]/g, (digit) => String(digit.charCodeAt(0) - PERSIAN_ZERO));
}

/**
 * Rewrites the numbers in `text` with the digits and separators of `digitStyle`.
 * Hermes does not honor `Intl`'s `numberingSystem` option on every platform.
 */
export function convertDigits(text: string, digitStyle: DigitStyle): string {
  if (digitStyle === 'western') {
    return convertToAsciiDigits(text)
      .replaceAll(ARABIC_DECIMAL_SEPARATOR, '.')
      .replaceAll(ARABIC_THOUSANDS_SEPARATOR, ',');
  }
  return text
    .replace(/\.(?=\d)/g, ARABIC_DECIMAL_SEPARATOR)
    .replace(/,(?=\d)/g, ARABIC_THOUSANDS_SEPARATOR)
    .replace(/\d/g, (digit) => String.fromCharCode(ARABIC_INDIC_ZERO + Number(digit)));
}

/** Parses a non-negative integer typed in ASCII, Arabic-Indic or Persian digits. Returns `null` for anything else. */
export function parseIntegerInput(input: string): number | null {
  const digits = convertToAsciiDigits(input)
    .replace(/\p{Cf}/gu, '')
    .trim();
  return /^\d+$/.test(digits) ? Number(digits) : null;
}
