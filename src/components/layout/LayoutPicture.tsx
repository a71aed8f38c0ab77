import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { Layout } from '../../domain/layout/layout-schema';
import { useTally } from '../../hooks/use-composition';
import { useTheme } from '../../theme/theme';
import { TallyMark } from '../video/TallyMark';
import { VideoFrame } from '../video/VideoFrame';
import { buildOutlinePath } from './canvas-geometry';

const AREA = { margin: 0, width: 160, height: 90 };

/** A saved layout's live picture and tally. Outlines show the geometry of dark layers too. */
export function LayoutPicture({ layout }: { layout: Layout }): ReactElement {
  const { colors } = useTheme();
  const tally = useTally(layout.id);
  return (
    <VideoFrame feed={layout.id} tally={tally}>
      <Svg
        viewBox={`0 0 ${AREA.width} ${AREA.height}`}
        width="100%"
        height="100%"
        style={[StyleSheet.absoluteFill, { pointerEvents: 'none' }]}
      >
        <Path
          d={buildOutlinePath(AREA, layout.layers)}
          fill="none"
          stroke={colors['on-fill']}
          strokeOpacity={0.3}
          vectorEffect="non-scaling-stroke"
        />
      </Svg>
      <TallyMark tally={tally} />
    </VideoFrame>
  );
}
