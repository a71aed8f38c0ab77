import { i18n } from '../i18n';

/** A failure whose `message` is translated text for the operator. */
export class UserError extends Error {}

/** Returns text for the operator. Any other error is logged and described in general terms. */
export function getUserMessage(error: unknown): string {
  if (error instanceof UserError) {
    return error.message;
  }
  console.warn(error);
  return i18n.t('errors.unexpected');
}
