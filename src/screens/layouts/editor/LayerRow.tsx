import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { CONSOLE_FONT_SCALE, Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { VideoFrame } from '../../../components/video/VideoFrame';
import { useCompositionName } from '../../../hooks/use-composition';
import { useTheme } from '../../../theme/theme';

export const ROW_HEIGHT = 50;

interface LayerRowProps {
  title: string;
  sourceId: string;
  /** For the button that opens the source picker. */
  sourceLabel: string;
  isSelected?: boolean;
  onPress(): void;
  onPickSource(): void;
  leading: ReactElement;
  trailing?: ReactElement;
}

/** A layer or the background, with its source's live picture. */
export function LayerRow({
  title,
  sourceId,
  sourceLabel,
  isSelected = false,
  onPress,
  onPickSource,
  leading,
  trailing,
}: LayerRowProps): ReactElement {
  const { tw } = useTheme();
  const sourceName = useCompositionName(sourceId);
  return (
    <View
      style={[
        tw(
          'flex-row items-center rounded-control border',
          isSelected ? 'border-accent bg-accent-soft' : 'border-transparent bg-surface',
        ),
        { height: ROW_HEIGHT },
      ]}
    >
      {leading}
      <Touchable
        aria-label={title}
        aria-selected={isSelected}
        accessibilityHint={sourceName}
        onPress={onPress}
        classes="flex-1 justify-center self-stretch pr-2"
      >
        <Text font="semibold" numberOfLines={1} maxFontSizeMultiplier={CONSOLE_FONT_SCALE}>
          {title}
        </Text>
        <Text numberOfLines={1} maxFontSizeMultiplier={CONSOLE_FONT_SCALE} classes="text-muted">
          {sourceName}
        </Text>
      </Touchable>
      <Touchable
        aria-label={sourceLabel}
        onPress={onPickSource}
        classes="flex-row items-center gap-1 self-stretch"
      >
        <VideoFrame feed={sourceId} classes="w-17" />
        <Icon icon={ChevronDown} color="muted" size={16} />
      </Touchable>
      {trailing ?? <View style={tw('w-11')} />}
    </View>
  );
}
