import { z } from 'zod';

const MAX_NAME_LENGTH = 60;

/** The built-in black source. It is in no source list, and marks a free multiview tile. */
export const BLACK_SOURCE_ID = '00000000-0000-0000-0000-000000000000';

export const idSchema = z.uuid();
export const fractionSchema = z.number().min(0).max(1);
export const hexColorSchema = z.string().regex(/^#[0-9A-F]{6}$/);
export const nameSchema = z.string().refine((name) => findNameError(name) === null);

export function normalizeName(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

export function findNameError(text: string): 'nameEmpty' | 'nameTooLong' | null {
  const characterCount = [...normalizeName(text)].length;
  if (characterCount === 0) {
    return 'nameEmpty';
  }
  return characterCount > MAX_NAME_LENGTH ? 'nameTooLong' : null;
}

/** Returns `text` with `suffix`, shortened so that the result is a valid name. */
export function fitName(text: string, suffix = ''): string {
  return (
    [...normalizeName(text)]
      .slice(0, MAX_NAME_LENGTH - suffix.length)
      .join('')
      .trimEnd() + suffix
  );
}

/** Returns `name`, or `name 2`, `name 3` and so on if it is taken. */
export function createUniqueName(name: string, existingItems: readonly { name: string }[]): string {
  const takenNames = new Set(existingItems.map((item) => item.name));
  let candidate = fitName(name);
  for (let number = 2; takenNames.has(candidate); number += 1) {
    candidate = fitName(name, ` ${number}`);
  }
  return candidate;
}
