export const CODE_LENGTH = 6;

/** Returns up to six digits of a typed or pasted code such as `123 456`. */
export function parseCode(text: string): string {
  return text.normalize('NFKC').replace(/\D/g, '').slice(0, CODE_LENGTH);
}
