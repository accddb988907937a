import { t } from 'i18next';

import type { Schemas } from './types';

/** The server refused the request. `message` is the cause in the user's words. */
export class ApiError extends Error {
  readonly code: string;
  readonly fields: Record<string, string> | undefined;

  constructor(body: Schemas['ErrorResponse']) {
    super(body.message);
    this.code = body.code;
    this.fields = body.fields ?? undefined;
  }
}

/** No reply came from the server, so the request's outcome is unknown. */
export class NetworkError extends Error {}

export function getErrorMessage(error: unknown): string {
  if (error instanceof ApiError) return Object.values(error.fields ?? {})[0] ?? error.message;
  return t(error instanceof NetworkError ? 'common.errors.network' : 'common.errors.unexpected');
}
