import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../../components/Icon';
import { LevelMeter } from '../../../components/LevelMeter';
import { LiveButton } from '../../../components/LiveButton';
import { Text } from '../../../components/Text';
import { SOURCE_ICONS } from '../../../components/video/source-icons';
import { SourcePicture } from '../../../components/video/SourcePicture';
import { TallyMark } from '../../../components/video/TallyMark';
import { findSource } from '../../../domain/source/source-edits';
import { useCompositionName, useTally } from '../../../hooks/use-composition';
import { useShow } from '../../../hooks/use-runtime';
import { getChannelPeak, type LevelState } from '../../../stores/level-store';
import { useSwitchOnTap } from '../use-switch-on-tap';
import { SourceLabel } from './SourceLabel';

interface SourceTileProps {
  sourceId: string;
  /** From 1, as on the keyboard. */
  number: number;
  /** `detailed` adds the number, kind and meter. `captioned` has the name under the picture. */
  variant: 'detailed' | 'compact' | 'captioned';
}

export function SourceTile({ sourceId, number, variant }: SourceTileProps): ReactElement {
  const { t } = useTranslation();
  const name = useCompositionName(sourceId);
  const tally = useTally(sourceId);
  const kind = useShow((document) => findSource(document, sourceId)?.kind);
  const channelIndex = useShow(
    ({ audio }) => audio.channels.find(({ inputRef }) => inputRef === sourceId)?.index,
  );
  const selectPeak = useCallback(
    (levels: LevelState) => getChannelPeak(levels, channelIndex),
    [channelIndex],
  );
  const isCompact = variant !== 'detailed';
  const handleTap = useSwitchOnTap(sourceId);

  return (
    <LiveButton
      isMonitor
      label={t(`switcher.tile.${tally}`, { name })}
      aria-selected={tally !== 'idle'}
      onTouchDown={handleTap}
      classes="flex-1"
    >
      <SourcePicture sourceId={sourceId} isCompact={isCompact}>
        <TallyMark tally={tally} />
        {variant !== 'captioned' && (
          <SourceLabel sourceId={sourceId} label={name} isCompact={isCompact}>
            {!isCompact && kind && (
              <>
                <Text font="medium" classes="text-xs text-video-muted">
                  {number}
                </Text>
                <Icon icon={SOURCE_ICONS[kind]} color="on-fill" size={12} />
              </>
            )}
          </SourceLabel>
        )}
        {!isCompact && channelIndex !== undefined && (
          <LevelMeter selectPeak={selectPeak} classes="absolute inset-y-2.5 right-2" />
        )}
      </SourcePicture>
      {variant === 'captioned' && (
        <Text
          font="medium"
          numberOfLines={1}
          allowFontScaling={false}
          classes="pt-0.5 text-center text-xs"
        >
          {name}
        </Text>
      )}
    </LiveButton>
  );
}
