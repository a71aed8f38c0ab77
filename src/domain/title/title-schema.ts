import { z } from 'zod';
import { hexColorSchema, normalizeName } from '../document/fields';

export const TITLE_TEMPLATES = ['lowerThird', 'headline', 'badge', 'card'] as const;
export const MAX_TITLE_TEXT_LENGTH = 120;

export function isTitleTextTooLong(text: string): boolean {
  return [...text].length > MAX_TITLE_TEXT_LENGTH;
}

const textSchema = z.string().refine((text) => !isTitleTextTooLong(text));

/** Everything that determines a title's picture. */
export const titleContentSchema = z.object({
  template: z.enum(TITLE_TEMPLATES),
  heading: textSchema,
  /** May be empty. */
  subheading: textSchema,
  color: hexColorSchema,
});

export type TitleContent = z.infer<typeof titleContentSchema>;
export type TitleTemplate = TitleContent['template'];

/** A pasted embedding, override or isolate would change the direction that each line is given. */
const INVISIBLE_CONTROLS = /[\u00ad\u200b\u202a-\u202e\u2066-\u2069]/g;

/** Returns one line of composed characters, without control codes or repeated spaces. */
export function normalizeTitleText(text: string): string {
  const visibleText = text.normalize('NFC').replace(INVISIBLE_CONTROLS, '');
  return normalizeName(visibleText.replace(/[^ -~\u00a0-\ufffd]/g, ' '));
}
