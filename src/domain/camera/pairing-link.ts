import { parseUrl } from '../../utils/parse-url';

const LINK_PREFIX = 'takedeck://join?';

export interface Invitation {
  code: string;
  /** Without a trailing slash. */
  serverUrl: string;
}

/** Returns the text of the QR code. */
export function formatPairingLink({ code, serverUrl }: Invitation): string {
  return `${LINK_PREFIX}code=${code}&server=${encodeURIComponent(serverUrl)}`;
}

/** Returns null unless `text` has a six-digit code and an http or https server without a login. */
export function parsePairingLink(text: string): Invitation | null {
  const parameters = text.startsWith(LINK_PREFIX) ? parseUrl(text)?.searchParams : undefined;
  const code = parameters?.get('code') ?? '';
  const server = parseUrl(parameters?.get('server') ?? '');
  if (
    !/^\d{6}$/.test(code) ||
    !server ||
    !['http:', 'https:'].includes(server.protocol) ||
    server.username ||
    server.password
  ) {
    return null;
  }
  return { code, serverUrl: server.origin + server.pathname.replace(/\/+$/, '') };
}
