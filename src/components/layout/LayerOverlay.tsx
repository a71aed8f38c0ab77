import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Svg, { Path, Rect } from 'react-native-svg';
import { isBody } from '../../domain/layout/layer-drag';
import { getHandlePoint, HANDLES } from '../../domain/layout/layer-hit-test';
import { projectPoint } from '../../domain/layout/layer-transform';
import type { Layer } from '../../domain/layout/layout-schema';
import type { SnapLines } from '../../domain/layout/snapping';
import { useMeasuredSize } from '../../hooks/use-measured-size';
import { useAppStore } from '../../hooks/use-runtime';
import { useTheme } from '../../theme/theme';
import { clamp } from '../../utils/clamp';
import {
  buildLinePath,
  buildOutlinePath,
  convertToViewPoint,
  type FrameArea,
} from './canvas-geometry';
import { useLayerGesture, type LayerGestureOptions } from './use-layer-gesture';

const CORNER_SIZE = 14;
const EDGE_LENGTH = 20;
const EDGE_THICKNESS = 8;
const THIRDS = [1 / 3, 2 / 3];

/** Returns a path of lines across the frame or, with `layer`, across that layer. */
function buildGridPath(area: FrameArea, lines: SnapLines, layer?: Layer): string {
  return [
    ...lines.x.map((x) => [0, 1].map((y) => ({ x, y }))),
    ...lines.y.map((y) => [0, 1].map((x) => ({ x, y }))),
  ]
    .map((ends) => (layer ? ends.map((end) => projectPoint(layer, end)) : ends))
    .map((ends) => buildLinePath(area, ends))
    .join('');
}

interface SelectionMarksProps {
  area: FrameArea;
  layer: Layer;
  isOnAir: boolean;
}

function SelectionMarks({ area, layer, isOnAir }: SelectionMarksProps): ReactElement {
  const { colors } = useTheme();
  const isCropping = useAppStore('dragMode', ({ dragMode }) => dragMode === 'crop');
  const modeColor = isCropping ? colors.caution : colors.accent;
  const color = isOnAir ? colors.program : modeColor;

  return (
    <>
      {isCropping && (
        <Path
          d={buildGridPath(area, { x: THIRDS, y: THIRDS }, layer)}
          stroke={colors['on-fill']}
          strokeOpacity={0.5}
        />
      )}
      <Path d={buildOutlinePath(area, [layer])} fill="none" stroke={color} strokeWidth={2} />
      {HANDLES.filter((handle) => !isBody(handle)).map((handle) => {
        const isCorner = handle.x !== 0 && handle.y !== 0;
        const edgeWidth = handle.x === 0 ? EDGE_LENGTH : EDGE_THICKNESS;
        const edgeHeight = handle.y === 0 ? EDGE_LENGTH : EDGE_THICKNESS;
        const [width, height] = isCorner ? [CORNER_SIZE, CORNER_SIZE] : [edgeWidth, edgeHeight];
        const { x, y } = convertToViewPoint(area, getHandlePoint(layer, handle));
        return (
          <Rect
            key={`${handle.x} ${handle.y}`}
            x={clamp(x - width / 2, 2, area.width + 2 * area.margin - width - 2)}
            y={clamp(y - height / 2, 2, area.height + 2 * area.margin - height - 2)}
            width={width}
            height={height}
            rx={isCropping ? 2 : Math.min(width, height) / 2}
            fill={colors['on-fill']}
            stroke={color}
            strokeWidth={2}
          />
        );
      })}
    </>
  );
}

interface LayerOverlayProps extends LayerGestureOptions {
  /** The space between the parent's edges and the picture, in which handles can be held too. */
  margin?: number;
  /** Marks the handles red, because dragging them changes Program. */
  isOnAir?: boolean;
}

/** Fills its parent, above a layout's picture, with the outlines, handles and guides of its layers. */
export function LayerOverlay({
  margin = 0,
  isOnAir = false,
  ...options
}: LayerOverlayProps): ReactElement {
  const { colors } = useTheme();
  const [size, onLayout] = useMeasuredSize();
  const area = { margin, width: size.width - 2 * margin, height: size.height - 2 * margin };
  const [gesture, guides] = useLayerGesture(area, options);
  const { layers, selectedLayer } = options;

  return (
    <GestureDetector gesture={gesture}>
      <View
        testID="layer-overlay"
        collapsable={false}
        onLayout={onLayout}
        style={StyleSheet.absoluteFill}
      >
        {size.width > 0 && (
          <Svg width={size.width} height={size.height} style={{ pointerEvents: 'none' }}>
            <Path
              d={buildOutlinePath(area, layers)}
              fill="none"
              stroke={colors['on-fill']}
              strokeOpacity={0.3}
            />
            <Path d={buildGridPath(area, guides)} stroke={colors.caution} strokeDasharray="5 4" />
            {selectedLayer && (
              <SelectionMarks area={area} layer={selectedLayer} isOnAir={isOnAir} />
            )}
          </Svg>
        )}
      </View>
    </GestureDetector>
  );
}
