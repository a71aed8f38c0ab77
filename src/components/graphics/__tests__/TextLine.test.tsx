import { render, screen } from '@testing-library/react-native';
import { Text, TSpan } from 'react-native-svg';
import { createTitleContent } from '../../../../test/graphics-factories';
import { drawTitle } from '../../../domain/title/draw-title';
import { DrawingSvg } from '../DrawingSvg';

function renderHeading(heading: string) {
  const drawing = drawTitle(createTitleContent({ heading, subheading: '' }));
  render(<DrawingSvg drawing={drawing} />);
  return {
    shape: drawing.shapes.find(({ type }) => type === 'text')!,
    ...screen.UNSAFE_getByType(Text).props,
    ...screen.UNSAFE_getByType(TSpan).props,
  };
}

it.each(['مرحبا بكم', 'स्वागत है', 'Guest: משה'])(
  'gives %s to the system’s text layout',
  (heading) => {
    expect(renderHeading(heading).inlineSize).toBeGreaterThan(0);
  },
);

it('ends the box of a right-aligned line at the line’s right edge', () => {
  const { shape, x, inlineSize } = renderHeading('مرحبا بكم');
  expect(x + inlineSize).toBe(shape.x);
});
