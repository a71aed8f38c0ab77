import { DRAWING_HEIGHT, DRAWING_WIDTH, type Drawing, type RectShape } from './drawing';
import { fitText, positionText, type TextStyle } from './fit-text';
import { getTextDirection, mirrorDrawing } from './text-direction';
import { getTextColor, INK, mixColors, SLATE, WHITE } from './title-colors';
import type { TitleContent, TitleTemplate } from './title-schema';

/** Inside the title-safe area, which is 5% from each edge. */
const MARGIN_X = 112;
const MARGIN_Y = 72;
const CONTENT_WIDTH = DRAWING_WIDTH - 2 * MARGIN_X;
/** Above the controls that video players draw along the bottom. */
const LOWER_EDGE = 920;
const RADIUS = 14;
const SHADOW_SPREADS = [2, 4, 6, 8, 11, 14, 18];

type Box = Pick<RectShape, 'x' | 'y' | 'width' | 'height'>;

function createRect(box: Box, radii: RectShape['radii'], color: string, opacity = 1): RectShape {
  return { type: 'rect', ...box, radii, color, opacity };
}

/** Stacks faint rectangles, because SVG blur filters differ between platforms. */
function createShadow({ x, y, width, height }: Box): RectShape[] {
  return SHADOW_SPREADS.map((spread) => {
    const radius = RADIUS + spread;
    return createRect(
      { x: x - spread, y: y + 6 - spread, width: width + 2 * spread, height: height + 2 * spread },
      [radius, radius, radius, radius],
      INK,
      0.025,
    );
  });
}

/** A white plate with a coloured edge, for a name and a role. */
function drawLowerThird({ heading, subheading, color }: TitleContent): Drawing {
  const [edgeWidth, paddingX, paddingY] = [20, 44, 28];
  const limits = { maxWidth: 1240, maxLineCount: 2 };
  const name = fitText(heading, { ...limits, font: 'semibold', maxFontSize: 62 });
  const role = fitText(subheading, { ...limits, font: 'regular', maxFontSize: 40 });
  const width = edgeWidth + Math.max(name.width, role.width, 200) + 2 * paddingX + 12;
  const height = name.height + role.height + 2 * paddingY;
  const box = { x: MARGIN_X, y: LOWER_EDGE - height, width, height };
  const plate = { ...box, x: box.x + edgeWidth, width: width - edgeWidth };
  const [x, y] = [plate.x + paddingX, box.y + paddingY];
  return {
    shapes: [
      ...createShadow(box),
      createRect({ ...box, width: edgeWidth }, [RADIUS, 0, 0, RADIUS], color),
      createRect(plate, [0, RADIUS, RADIUS, 0], WHITE),
      ...positionText(name, { x, y, color: INK }),
      ...positionText(role, { x, y: y + name.height, color: SLATE }),
    ],
  };
}

/** A dark band across the picture, with the subheading on a coloured tab above it. */
function drawHeadline({ heading, subheading, color }: TitleContent): Drawing {
  const [paddingX, paddingY, tabPaddingY, ruleHeight] = [48, 34, 12, 10];
  const style = { font: 'semibold', maxWidth: CONTENT_WIDTH - 2 * paddingX } as const;
  const headline = fitText(heading, { ...style, maxFontSize: 72, maxLineCount: 2 });
  const label = fitText(subheading.toUpperCase(), { ...style, maxFontSize: 34, maxLineCount: 2 });
  const height = headline.height + 2 * paddingY;
  const band = { x: MARGIN_X, y: LOWER_EDGE + 30 - height, width: CONTENT_WIDTH, height };
  const tabHeight = label.height + 2 * tabPaddingY;
  const tab = { ...band, y: band.y - tabHeight, width: label.width + 2 * paddingX };
  const rule = { ...band, y: band.y + height, height: ruleHeight };
  const x = MARGIN_X + paddingX;
  return {
    shapes: [
      createRect(band, [subheading ? 0 : RADIUS, RADIUS, 0, 0], INK, 0.94),
      createRect(rule, [0, 0, ruleHeight, ruleHeight], color),
      ...(subheading
        ? [createRect({ ...tab, height: tabHeight }, [RADIUS, RADIUS, 0, 0], color)]
        : []),
      ...positionText(label, { x, y: tab.y + tabPaddingY, color: getTextColor(color) }),
      ...positionText(headline, { x, y: band.y + paddingY, color: WHITE }),
    ],
  };
}

/** A small tag in the top right corner: the heading on the colour, the subheading beside it. */
function drawBadge({ heading, subheading, color }: TitleContent): Drawing {
  const [paddingX, paddingY, dotRadius, dotWidth] = [30, 18, 9, 36];
  const limits = { maxWidth: 620, maxLineCount: 3 };
  const label = fitText(heading, { ...limits, font: 'semibold', maxFontSize: 42 });
  const detail = fitText(subheading, { ...limits, font: 'regular', maxFontSize: 38 });
  const height = Math.max(label.height, detail.height) + 2 * paddingY;
  const tagWidth = dotWidth + label.width + 2 * paddingX;
  const tailWidth = subheading ? detail.width + 2 * paddingX : 0;
  const tail = { x: DRAWING_WIDTH - MARGIN_X - tailWidth, y: MARGIN_Y, width: tailWidth, height };
  const tag = { ...tail, x: tail.x - tagWidth, width: tagWidth };
  const centerY = MARGIN_Y + height / 2;
  const textColor = getTextColor(color);
  const endRadius = subheading ? 0 : RADIUS;
  const x = tag.x + paddingX;
  return {
    shapes: [
      ...(subheading ? [createRect(tail, [0, RADIUS, RADIUS, 0], INK, 0.88)] : []),
      createRect(tag, [RADIUS, endRadius, endRadius, RADIUS], color),
      { type: 'circle', x: x + dotRadius, y: centerY, radius: dotRadius, color: textColor },
      ...positionText(label, { x: x + dotWidth, y: centerY - label.height / 2, color: textColor }),
      ...positionText(detail, {
        x: tail.x + paddingX,
        y: centerY - detail.height / 2,
        color: WHITE,
      }),
    ],
  };
}

/** An opaque picture for the start, a break or the end. */
function drawCard({ heading, subheading, color }: TitleContent): Drawing {
  const [x, ruleHeight, ruleGap, textGap] = [176, 12, 44, 24];
  const limits: Omit<TextStyle, 'font' | 'maxFontSize'> = { maxWidth: 1480, maxLineCount: 3 };
  const title = fitText(heading, { ...limits, font: 'semibold', maxFontSize: 156 });
  const detail = fitText(subheading, { ...limits, font: 'regular', maxFontSize: 58 });
  const height = ruleHeight + ruleGap + title.height + textGap + detail.height;
  const top = Math.round((DRAWING_HEIGHT - height) / 2);
  const titleY = top + ruleHeight + ruleGap;
  const textColor = getTextColor(color);
  const ring = { type: 'circle', x: 1800, y: 1000, color: textColor, opacity: 0.045 } as const;
  return {
    backgroundColors: [color, mixColors(color, INK, textColor === WHITE ? 0.68 : 0.14)],
    shapes: [
      ...[280, 500, 720].map((radius) => ({ ...ring, radius })),
      createRect({ x: x + 6, y: top, width: 112, height: ruleHeight }, [6, 6, 6, 6], textColor),
      ...positionText(title, { x, y: titleY, color: textColor }),
      ...positionText(detail, {
        x: x + 4,
        y: titleY + title.height + textGap,
        color: textColor,
        opacity: 0.85,
      }),
    ],
  };
}

const TEMPLATES: Record<TitleTemplate, (content: TitleContent) => Drawing> = {
  lowerThird: drawLowerThird,
  headline: drawHeadline,
  badge: drawBadge,
  card: drawCard,
};

/** A right-to-left heading mirrors the template. */
export function drawTitle(content: TitleContent): Drawing {
  const drawing = TEMPLATES[content.template](content);
  return getTextDirection(content.heading) === 'rtl' ? mirrorDrawing(drawing) : drawing;
}
