import { parseColor } from '../parse-color';

it.each(['f00', '#FF0000', ' #f00 ', '#f00;', '0xff0000', '"#FF0000"'])(
  'T1: reads %j as red',
  (text) => {
    expect(parseColor(text)).toBe('#FF0000');
  },
);

it.each(['', 'red', '#FF00'])('refuses %j', (text) => {
  expect(parseColor(text)).toBeNull();
});
