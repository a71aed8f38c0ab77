import { parseUrl } from '../../utils/parse-url';
import { cleanPastedText } from '../../utils/pasted-text';

const MAX_ADDRESS_LENGTH = 2048;
/** A colon that starts a port (`host:8080`) or a password (`user:secret@host`) ends no scheme. */
const SCHEME = /^[a-z][a-z\d+.-]*:(?!\d+(?:[/?#]|$))(?![^/]*@)/i;
/** `https//example.com` and `https://https://example.com` would have the host `https`. */
const MISTYPED_SCHEME = /^https?(;?\/\/|:\/\/https?:)/i;
/** Pages create frames with these addresses and fill them themselves. */
const BLANK_FRAME_URLS = ['about:blank', 'about:srcdoc'];

export type WebAddressErrorCode = 'empty' | 'invalid' | 'scheme' | 'password' | 'tooLong';
export type ParsedWebAddress = { url: string } | { errorCode: WebAddressErrorCode };

export function isHttpUrl(url: string): boolean {
  return /^https?:\/\//i.test(url);
}

/** Turns a typed address into an http or https URL. One without a scheme gets `https://`. */
export function parseWebAddress(text: string): ParsedWebAddress {
  const address = cleanPastedText(text);
  if (address === '') {
    return { errorCode: 'empty' };
  }
  const url = parseUrl(SCHEME.test(address) ? address : `https://${address}`);
  if (!url || MISTYPED_SCHEME.test(address) || /[\s%]/.test(url.hostname)) {
    return { errorCode: 'invalid' };
  }
  if (!isHttpUrl(url.href)) {
    return { errorCode: 'scheme' };
  }
  if (url.password !== '') {
    return { errorCode: 'password' };
  }
  return url.href.length > MAX_ADDRESS_LENGTH ? { errorCode: 'tooLong' } : { url: url.href };
}

export function isNavigationAllowed(url: string, frame: 'top' | 'nested'): boolean {
  return isHttpUrl(url) || (frame === 'nested' && BLANK_FRAME_URLS.includes(url));
}

/** Returns the host without `www.`, which names a new web source. */
export function getSiteName(url: string): string {
  return parseUrl(url)?.hostname.replace(/^www\./, '') ?? url;
}
