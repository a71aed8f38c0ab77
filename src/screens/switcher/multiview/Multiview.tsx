import type { ReactElement } from 'react';
import { View } from 'react-native';
import { BLACK_SOURCE_ID } from '../../../domain/document/fields';
import type { Size } from '../../../hooks/use-measured-size';
import { useShow } from '../../../hooks/use-runtime';
import { useTheme } from '../../../theme/theme';
import { fitTileWidth } from './fit-tiles';
import { FreeTile } from './FreeTile';
import { SourceTile } from './SourceTile';

const MIN_DETAILED_TILE_WIDTH = 150;

interface MultiviewProps {
  /** The most space that the tiles may take. */
  area: Size;
  gap: number;
}

export function Multiview({ area, gap }: MultiviewProps): ReactElement {
  const { tw } = useTheme();
  const tiles = useShow(({ multiview }) => multiview.tiles);
  const tileWidth = fitTileWidth(tiles.length, area, gap);
  return (
    <View style={[tw('flex-row flex-wrap justify-center'), { gap }]}>
      {tiles.map((sourceId, index) => (
        <View key={index} style={{ width: tileWidth }}>
          {sourceId === BLACK_SOURCE_ID ? (
            <FreeTile />
          ) : (
            <SourceTile
              sourceId={sourceId}
              number={index + 1}
              isCompact={tileWidth < MIN_DETAILED_TILE_WIDTH}
            />
          )}
        </View>
      ))}
    </View>
  );
}
