import { countUtf8Bytes } from '../../utils/count-utf8-bytes';
import { cleanPastedText, removeInvisibleCharacters } from '../../utils/pasted-text';
import type { StreamOutput } from './output-schema';

/** Any of these may hold a secret, so they are kept in secure storage. */
export interface StreamAddress {
  url: string;
  /** For SRT, the stream id. */
  streamKey: string;
  /** SRT only. Empty for no encryption. */
  passphrase: string;
}

export type StreamAddressErrorCode =
  | 'invalidRtmpUrl'
  | 'invalidSrtUrl'
  | 'missingApplication'
  | 'missingPort'
  | 'spaceInUrl'
  | 'listenerMode'
  | 'missingKey'
  | 'spaceInKey'
  | 'urlInKey'
  | 'missingStreamId'
  | 'streamIdTooLong'
  | 'invalidPassphrase';

interface UrlParts {
  scheme: string;
  /** With its `@`, or empty. */
  userInfo: string;
  host: string;
  /** With its `:`, or empty. */
  port: string;
  /** The path, query and fragment, as typed. */
  suffix: string;
}

/** A WHATWG parser would percent-encode keys and take `#` in an SRT stream id for a fragment. */
const STREAM_URL_PATTERN =
  /^(rtmps?|srt):\/\/([^/?#]*@)?([\w.-]+|\[[\da-f:.]+\])(:\d{1,5})?([/?#].*)?$/i;
/** Any other first path segment may be a key or a token. */
const PUBLIC_APPLICATION_PATTERN = /^\/(live2?|app|rtmp|stream)(?=$|[/?])/;
const MAX_PORT = 65_535;
const MAX_STREAM_ID_BYTE_COUNT = 512;
const PASSPHRASE_BYTE_RANGE = { min: 10, max: 79 };

function splitUrl(url: string): UrlParts | null {
  const [, scheme, userInfo = '', host, port = '', suffix = ''] =
    STREAM_URL_PATTERN.exec(cleanPastedText(url)) ?? [];
  if (!scheme || !host || Number(port.slice(1)) > MAX_PORT) {
    return null;
  }
  return { scheme: scheme.toLowerCase(), userInfo, host: host.toLowerCase(), port, suffix };
}

/** Returns `text` unchanged if it has a `%` that starts no escape. */
function decodeParameter(text: string): string {
  try {
    return decodeURIComponent(text);
  } catch {
    return text;
  }
}

export function getSrtParameter(url: string, name: string): string | undefined {
  const query = cleanPastedText(url).replace(/&amp;/g, '&');
  const value = new RegExp(`[?&]${name}=(.*?)(?=&\\w+=|$)`, 'i').exec(query)?.[1];
  return value ? decodeParameter(value) : undefined;
}

function normalizeSrtAddress(parts: UrlParts, address: StreamAddress): StreamAddress {
  const path = /^\/([^?]*)/.exec(parts.suffix)?.[1] ?? '';
  return {
    url: `srt://${parts.host}${parts.port}`,
    streamKey: getSrtParameter(parts.suffix, 'streamid') ?? (address.streamKey || path),
    passphrase: getSrtParameter(parts.suffix, 'passphrase') ?? address.passphrase,
  };
}

/** Beside a different typed key, a longer path is an application, such as `live/instance`. */
function normalizeRtmpAddress(parts: UrlParts, { streamKey }: StreamAddress): StreamAddress {
  const origin = `${parts.scheme}://${parts.userInfo}${parts.host}${parts.port}`;
  const path = parts.suffix.replace(/\/+$/, '');
  const [, application, pastedKey] = /^(\/[^/]+)\/(.+)$/.exec(path) ?? [];
  return pastedKey && (streamKey === '' || streamKey === pastedKey)
    ? { url: `${origin}${application}`, streamKey: pastedKey, passphrase: '' }
    : { url: `${origin}${path}`, streamKey, passphrase: '' };
}

/** Trims what was typed or pasted, and moves a key, stream id or passphrase out of the URL. */
export function normalizeStreamAddress(address: StreamAddress): StreamAddress {
  const trimmedAddress = {
    url: cleanPastedText(address.url),
    streamKey: removeInvisibleCharacters(address.streamKey),
    passphrase: address.passphrase.trim(),
  };
  const parts = splitUrl(address.url);
  if (!parts) {
    return trimmedAddress;
  }
  return parts.scheme === 'srt'
    ? normalizeSrtAddress(parts, trimmedAddress)
    : normalizeRtmpAddress(parts, trimmedAddress);
}

/**
 * Returns the part of `url` that a document may hold: its scheme, host and port, and a well-known
 * RTMP application. Returns an empty string for text that is not an RTMP or SRT URL.
 */
export function getPublicUrl(url: string): string {
  const parts = splitUrl(url);
  if (!parts) {
    return '';
  }
  const application = parts.scheme !== 'srt' && PUBLIC_APPLICATION_PATTERN.exec(parts.suffix)?.[0];
  return `${parts.scheme}://${parts.host}${parts.port}${application || ''}`;
}

export function getStreamHost(url: string): string {
  return splitUrl(url)?.host ?? '';
}

export function getStreamKind(url: string): StreamOutput['kind'] | null {
  const parts = splitUrl(url);
  return parts && (parts.scheme === 'srt' ? 'srt' : 'rtmp');
}

export function findStreamUrlError(
  kind: StreamOutput['kind'],
  url: string,
): StreamAddressErrorCode | null {
  const parts = splitUrl(url);
  if (!parts || getStreamKind(url) !== kind) {
    return kind === 'srt' ? 'invalidSrtUrl' : 'invalidRtmpUrl';
  }
  if (kind === 'srt') {
    if (getSrtParameter(url, 'mode')?.toLowerCase() === 'listener') {
      return 'listenerMode';
    }
    return parts.port === '' ? 'missingPort' : null;
  }
  if (/\s/.test(parts.suffix)) {
    return 'spaceInUrl';
  }
  return /^\/[^/?]/.test(parts.suffix) ? null : 'missingApplication';
}

/** Returns why a trimmed RTMP key cannot be one. An empty key gives null. */
export function findRtmpKeyError(streamKey: string): StreamAddressErrorCode | null {
  if (splitUrl(streamKey)) {
    return 'urlInKey';
  }
  return /\s/.test(streamKey) ? 'spaceInKey' : null;
}

export function isValidPassphrase(passphrase: string): boolean {
  const byteCount = countUtf8Bytes(passphrase);
  const { min, max } = PASSPHRASE_BYTE_RANGE;
  return passphrase === '' || (byteCount >= min && byteCount <= max);
}

/** Returns why a normalized `address` cannot be started, or null if it can. */
export function findStreamAddressError(
  kind: StreamOutput['kind'],
  { url, streamKey, passphrase }: StreamAddress,
): StreamAddressErrorCode | null {
  const urlError = findStreamUrlError(kind, url);
  if (urlError) {
    return urlError;
  }
  if (kind === 'rtmp') {
    return streamKey === '' ? 'missingKey' : findRtmpKeyError(streamKey);
  }
  if (streamKey === '') {
    return 'missingStreamId';
  }
  if (countUtf8Bytes(streamKey) > MAX_STREAM_ID_BYTE_COUNT) {
    return 'streamIdTooLong';
  }
  return isValidPassphrase(passphrase) ? null : 'invalidPassphrase';
}
