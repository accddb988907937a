import { t } from 'i18next';
import { z } from 'zod';

/** Line-breaking hints and bidirectional controls, which the server removes from a name. */
const LAYOUT_CONTROLS = /[\u00ad\u200b\u2060\ufeff\p{Bidi_Control}]/gu;

/** Counts the code points of `name` as the server stores it. */
function getStoredLength(name: string): number {
  const storedName = name
    .replace(LAYOUT_CONTROLS, '')
    .normalize()
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
  return [...storedName].length;
}

/** `limits` comes from `@/api/limits.json`. */
export function createNameSchema({ maxLength }: { maxLength: number }) {
  return z
    .string()
    .trim()
    .min(1, { error: () => t('common.validation.required') })
    .refine((name) => getStoredLength(name) <= maxLength, {
      error: () => t('common.validation.tooLong', { maxLength }),
    });
}
