const DECIMAL_DIGIT = /\p{Nd}/u;
/** U+2800 is the blank Braille pattern. */
const INVISIBLE_CHARACTERS = /[\p{Cf}\p{Default_Ignorable_Code_Point}\u2800]/gu;
/** The hyphen key of a Japanese keyboard types U+2212 or U+30FC, which are not in the dash category. */
const CODE_SEPARATORS = /[\s\p{Cc}\p{Pd}\u2212\u30fc]/gu;

/** Joins the non-empty parts of a one-line description. */
export function joinDetails(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Unicode encodes each set of decimal digits as ten consecutive code points, and some sets are adjacent. */
function getDigitValue(digit: string): number {
  const codePoint = digit.codePointAt(0)!;
  let offset = 0;
  while (DECIMAL_DIGIT.test(String.fromCodePoint(codePoint - offset - 1))) offset++;
  return offset % 10;
}

/** Converts the digits of any script to ASCII. A number pad types those of the phone's language. */
export function normalizeDigits(text: string): string {
  return Array.from(text, (character) =>
    DECIMAL_DIGIT.test(character) ? getDigitValue(character) : character,
  ).join('');
}

/** Like the server, removes a code's separators and invisible characters, and converts it to upper case. */
export function normalizeCode(text: string): string {
  const visibleText = text.replace(INVISIBLE_CHARACTERS, '').normalize('NFKC');
  return normalizeDigits(visibleText).replace(CODE_SEPARATORS, '').toUpperCase();
}
