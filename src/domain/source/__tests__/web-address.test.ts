import { isNavigationAllowed, parseWebAddress } from '../web-address';

it.each([
  ['example.com/slides', 'https://example.com/slides'],
  ['  HTTP://Example.com  ', 'http://example.com/'],
  ['graphics.local:8080/score?id=1', 'https://graphics.local:8080/score?id=1'],
  ['192.168.1.20:3000', 'https://192.168.1.20:3000/'],
  ['https://example.com/my talk', 'https://example.com/my%20talk'],
  ['example.com/@channel', 'https://example.com/@channel'],
  ['<https://example.com/slides>', 'https://example.com/slides'],
  ['\u200eexample.com/slides\u200b', 'https://example.com/slides'],
  ['//example.com', 'https://example.com/'],
])('accepts %j as %s', (text, url) => {
  expect(parseWebAddress(text)).toEqual({ url });
});

it.each([
  [' ', 'empty'],
  ['my slides', 'invalid'],
  ['https://', 'invalid'],
  ['https//example.com', 'invalid'],
  ['https://https://example.com', 'invalid'],
  ['file:///slides.html', 'scheme'],
  ['ftp://example.com', 'scheme'],
  ['data:text/html,slides', 'scheme'],
  ['https://user:secret@example.com', 'password'],
  ['user:secret@example.com', 'password'],
])('refuses %j with the code %s', (text, errorCode) => {
  expect(parseWebAddress(text)).toEqual({ errorCode });
});

it('refuses an address above 2,048 characters', () => {
  expect(parseWebAddress(`example.com/${'a'.repeat(2048)}`)).toEqual({ errorCode: 'tooLong' });
});

it.each([
  ['https://example.com/next', 'top', true],
  ['tel:5550100', 'top', false],
  ['file:///slides.html', 'nested', false],
  ['about:blank', 'top', false],
  ['about:blank', 'nested', true],
] as const)('decides navigation to %s in a %s frame: %s', (url, frame, isAllowed) => {
  expect(isNavigationAllowed(url, frame)).toBe(isAllowed);
});
