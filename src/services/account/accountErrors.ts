import type { Translations } from '../../i18n';
import { ApiError, ConnectionError } from '../api/apiClient';

/** Returns the text for a failed account call. `overrides` replaces the text of an error code. */
export function getAccountErrorMessage(
  error: unknown,
  { account }: Translations,
  overrides: Partial<Translations['account']['errors']> = {},
): string {
  const messages = { ...account.errors, ...overrides };
  if (error instanceof ConnectionError) return messages.offline;
  const messagesByCode: Record<string, string> = messages;
  return (error instanceof ApiError && messagesByCode[error.code]) || messages.unknown;
}
