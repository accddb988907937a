import { t } from 'i18next';
import { z } from 'zod';

/** `limits` comes from `@/api/limits.json`. Like the server, this counts code points. */
export function createNameSchema({ maxLength }: { maxLength: number }) {
  return z
    .string()
    .trim()
    .min(1, { error: () => t('common.validation.required') })
    .refine((name) => [...name.normalize().replace(/\s+/g, ' ')].length <= maxLength, {
      error: () => t('common.validation.tooLong', { maxLength }),
    });
}
