const ENCLOSED_TEXT = /^["'`“”‘„«<](.*)["'`“”’»>]$/;

/** Trims `text` and removes the zero-width and direction marks that chat apps and mail insert. */
export function removeInvisibleCharacters(text: string): string {
  return text.replace(/\p{Cf}/gu, '').trim();
}

/** Also removes the quotes or angle brackets around an address from a command line or a mail. */
export function cleanPastedText(text: string): string {
  return removeInvisibleCharacters(text).replace(ENCLOSED_TEXT, '$1').trim();
}
