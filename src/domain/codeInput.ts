import { normalizeCode } from './text';

export interface CodeFormat {
  length: number;
  /** Matches a whole code as the server generates it. */
  pattern: RegExp;
}

const OUTER_PUNCTUATION = /^[^\p{L}\p{N}]+|[^\p{L}\p{N}]+$/gu;

/** Finds a code in a message, as one word or as two halves. Upper case or a digit tells it from prose. */
function findCode(message: string, { length, pattern }: CodeFormat): string | undefined {
  const words = message.split(/[\s:]+/).map((word) => word.replace(OUTER_PUNCTUATION, ''));
  const joinedHalves = words.map((word, index) =>
    word.length === length / 2 ? word + (words[index + 1] ?? '') : '',
  );
  const candidates = [...words, ...joinedHalves].filter((word) => pattern.test(normalizeCode(word)));
  const code =
    candidates.find((word) => word === word.toUpperCase()) ?? candidates.find((word) => /\d/.test(word));
  return code && normalizeCode(code);
}

/**
 * Returns the value of a code field whose text changed from `previousCode` to `text`. A whole code that is
 * pasted or autofilled replaces `previousCode`. Text that is too long and contains no code is ignored.
 */
export function parseCodeInput(text: string, previousCode: string, format: CodeFormat): string {
  const code = normalizeCode(text);
  if (code.length <= format.length) return code;

  const appendedText = text.startsWith(previousCode) ? text.slice(previousCode.length) : text;
  const appendedCode = normalizeCode(appendedText);
  if (appendedCode.length === format.length) return appendedCode;
  return findCode(appendedText, format) ?? findCode(text, format) ?? previousCode;
}
