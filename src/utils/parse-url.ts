import { URL as WhatwgUrl } from 'whatwg-url-minimum';

export type ParsedUrl = WhatwgUrl;

/** Returns null for an invalid URL. React Native's global parser gives no host for `rtmp://`. */
export function parseUrl(text: string): ParsedUrl | null {
  try {
    return new WhatwgUrl(text);
  } catch {
    return null;
  }
}
