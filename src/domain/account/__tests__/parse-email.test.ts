import { parseEmail } from '../parse-email';

it('T1: trims and lower-cases an address', () => {
  expect(parseEmail(' Name@Example.COM ')).toBe('name@example.com');
});

it.each(['', 'name', 'name@example', 'name @example.com'])('refuses %j', (text) => {
  expect(parseEmail(text)).toBeNull();
});
