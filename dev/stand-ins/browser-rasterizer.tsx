import { renderToStaticMarkup } from 'react-dom/server';
import regularFontUrl from '../../assets/fonts/Geist-Regular.ttf?inline';
import semiboldFontUrl from '../../assets/fonts/Geist-SemiBold.ttf?inline';
import { DrawingSvg } from '../../src/components/graphics/DrawingSvg';
import { DRAWING_HEIGHT, DRAWING_WIDTH } from '../../src/domain/title/drawing';
import type { Rasterizer } from '../../src/platform/rasterizer';
import { FONT_FAMILIES } from '../../src/theme/theme';
import { uploadFile } from './browser-file-system';

/** An SVG that is loaded as an image cannot use the page's fonts. */
const FONT_FACES = `
  @font-face { font-family: ${FONT_FAMILIES.regular}; src: url(${regularFontUrl}); }
  @font-face { font-family: ${FONT_FAMILIES.semibold}; src: url(${semiboldFontUrl}); }`;

export const browserRasterizer: Rasterizer = {
  Surface: () => null,
  async writePng(drawing, absolutePath) {
    const markup = renderToStaticMarkup(
      <svg xmlns="http://www.w3.org/2000/svg" width={DRAWING_WIDTH} height={DRAWING_HEIGHT}>
        <style>{FONT_FACES}</style>
        <DrawingSvg drawing={drawing} />
      </svg>,
    );
    const image = new Image();
    image.src = URL.createObjectURL(new Blob([markup], { type: 'image/svg+xml' }));
    await image.decode().finally(() => URL.revokeObjectURL(image.src));
    const canvas = new OffscreenCanvas(DRAWING_WIDTH, DRAWING_HEIGHT);
    canvas.getContext('2d')?.drawImage(image, 0, 0);
    await uploadFile(absolutePath, await canvas.convertToBlob());
  },
};
