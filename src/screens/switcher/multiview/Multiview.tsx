import type { ReactElement } from 'react';
import { View } from 'react-native';
import { BLACK_SOURCE_ID } from '../../../domain/document/fields';
import { useShow } from '../../../hooks/use-runtime';
import { useTheme } from '../../../theme/theme';
import { getColumnWidth, getTileHeight, hasTileCaptions, type TileGrid } from '../console-geometry';
import { FreeTile } from './FreeTile';
import { MultiviewButton } from './MultiviewButton';
import { SourceTile } from './SourceTile';

const MIN_DETAILED_TILE_WIDTH = 150;

/** The tiles in full rows. A cell that they leave over opens the multiview's settings. */
export function Multiview({ grid }: { grid: TileGrid }): ReactElement {
  const { tw } = useTheme();
  const tiles = useShow(({ multiview }) => multiview.tiles);
  const { width, columnCount, gap } = grid;
  // Rounding down keeps a full row from wrapping.
  const tileWidth = Math.floor(getColumnWidth(width, columnCount, gap) * 2) / 2;
  const cellStyle = { width: tileWidth, height: getTileHeight(grid) };
  const labelledVariant = tileWidth < MIN_DETAILED_TILE_WIDTH ? 'compact' : 'detailed';

  return (
    <View style={[tw('flex-row flex-wrap justify-between'), { width, rowGap: gap }]}>
      {tiles.map((sourceId, index) => (
        <View key={index} style={cellStyle}>
          {sourceId === BLACK_SOURCE_ID ? (
            <FreeTile hasShortLabel={hasTileCaptions(grid)} />
          ) : (
            <SourceTile
              sourceId={sourceId}
              number={index + 1}
              variant={hasTileCaptions(grid) ? 'captioned' : labelledVariant}
            />
          )}
        </View>
      ))}
      {tiles.length % columnCount > 0 && (
        <View style={cellStyle}>
          <MultiviewButton classes="w-full flex-1 rounded-video" />
        </View>
      )}
    </View>
  );
}
