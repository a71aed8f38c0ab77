import { formatPairingLink, parsePairingLink } from '../pairing-link';

it('reads back the code and the server address', () => {
  const invitation = { code: '012345', serverUrl: 'https://example.com:8443/takedeck' };
  expect(parsePairingLink(formatPairingLink(invitation))).toEqual(invitation);
});

it.each([
  ['another QR code', 'https://example.com/?code=123456&server=https://example.com'],
  ['a short code', 'takedeck://join?code=123&server=https://example.com'],
  ['no server', 'takedeck://join?code=123456'],
  ['a server that is not http', 'takedeck://join?code=123456&server=file:///tmp'],
  ['a server with a login', 'takedeck://join?code=123456&server=https://a.com@example.com'],
])('refuses %s', (_name, text) => {
  expect(parsePairingLink(text)).toBeNull();
});
