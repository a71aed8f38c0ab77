import { parseUrl } from '../../utils/parse-url';

export interface StreamAddress {
  url: string;
  streamKey: string;
}

/** Trims what was typed or pasted, and moves a key at the end of the URL into `streamKey`. */
export function normalizeStreamAddress(address: StreamAddress): StreamAddress {
  const url = address.url
    .trim()
    .replace(/^\w+:\/\//, (scheme) => scheme.toLowerCase())
    .replace(/\/+$/, '');
  const streamKey = address.streamKey.trim();
  const [, serverUrl, pastedKey] = /^(rtmps?:\/\/[^/]+\/[^/]+)\/(.+)$/.exec(url) ?? [];
  if (serverUrl && pastedKey && (streamKey === '' || streamKey === pastedKey)) {
    return { url: serverUrl, streamKey: pastedKey };
  }
  return { url, streamKey };
}

export function getStreamHost(url: string): string {
  return parseUrl(url)?.hostname.toLowerCase() ?? '';
}

export function findStreamAddressError({
  url,
  streamKey,
}: StreamAddress): 'invalidRtmpUrl' | 'missingKey' | null {
  if (!/^rtmps?:\/\//.test(url) || getStreamHost(url) === '') {
    return 'invalidRtmpUrl';
  }
  return streamKey === '' ? 'missingKey' : null;
}
