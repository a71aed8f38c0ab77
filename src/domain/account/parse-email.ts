import { z } from 'zod';

const emailSchema = z.string().trim().toLowerCase().max(254).pipe(z.email());

/** Returns the address as the server stores it, or null if `text` is not an address. */
export function parseEmail(text: string): string | null {
  return emailSchema.safeParse(text).data ?? null;
}
