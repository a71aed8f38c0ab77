import { useRef, type ReactElement } from 'react';
import { PixelRatio, Platform, View } from 'react-native';
import RNFS from 'react-native-fs';
import type Svg from 'react-native-svg';
import { create } from 'zustand';
import { DrawingSvg } from '../../components/graphics/DrawingSvg';
import { DRAWING_HEIGHT, DRAWING_WIDTH, type Drawing } from '../../domain/title/drawing';
import { createId } from '../../utils/create-id';
import type { Rasterizer } from '../rasterizer';

const RASTERIZE_TIMEOUT_MS = 10_000;

interface RasterJob {
  id: string;
  drawing: Drawing;
  /** react-native-svg passes no data if it fails. */
  onComplete(pngBase64?: string): void;
}

const useRasterJob = create<{ job: RasterJob | null }>(() => ({ job: null }));

function JobView({ drawing, onComplete }: RasterJob): ReactElement {
  const svgRef = useRef<Svg>(null);
  const pixelSize = { width: DRAWING_WIDTH, height: DRAWING_HEIGHT };
  const pointSize = {
    width: DRAWING_WIDTH / PixelRatio.get(),
    height: DRAWING_HEIGHT / PixelRatio.get(),
  };
  // iOS draws the view at its own size and the screen's scale. Android scales it to the bitmap.
  const exportSize = Platform.OS === 'ios' ? pointSize : pixelSize;
  return (
    <View
      testID="raster-job"
      style={{ position: 'absolute', ...pointSize }}
      // Layout is reported before the native views are mounted, so the export waits a frame.
      onLayout={() =>
        requestAnimationFrame(() => svgRef.current?.toDataURL(onComplete, exportSize))
      }
    >
      <DrawingSvg ref={svgRef} drawing={drawing} />
    </View>
  );
}

function Surface(): ReactElement | null {
  const job = useRasterJob((state) => state.job);
  return job && <JobView key={job.id} {...job} />;
}

export const deviceRasterizer: Rasterizer = {
  Surface,
  async writePng(drawing, absolutePath) {
    const pngBase64 = await new Promise<string | undefined>((resolve) => {
      const timer = setTimeout(() => resolve(undefined), RASTERIZE_TIMEOUT_MS);
      function onComplete(data?: string): void {
        clearTimeout(timer);
        resolve(data);
      }
      useRasterJob.setState({ job: { id: createId(), drawing, onComplete } });
    });
    useRasterJob.setState({ job: null });
    if (!pngBase64) {
      throw new Error(`toDataURL returned no data within ${RASTERIZE_TIMEOUT_MS} ms`);
    }
    await RNFS.writeFile(absolutePath, pngBase64, 'base64');
  },
};
