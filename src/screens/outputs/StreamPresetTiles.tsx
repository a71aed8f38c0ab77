import Gamepad2 from 'lucide-react-native/icons/gamepad-2';
import SquarePlay from 'lucide-react-native/icons/square-play';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, type IconComponent } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { createRtmpOutput, type StreamOutput } from '../../domain/output/output-schema';
import { STREAM_PRESETS, type StreamPreset } from '../../domain/output/stream-presets';
import { useTheme } from '../../theme/theme';

const PRESET_ICONS: Record<StreamPreset['id'], IconComponent> = {
  youtube: SquarePlay,
  twitch: Gamepad2,
  facebook: Users,
};

interface StreamPresetTilesProps {
  disabled?: boolean;
  /** Receives a new output with the preset's name and address. */
  onSelect(output: StreamOutput): void;
}

export function StreamPresetTiles({ disabled, onSelect }: StreamPresetTilesProps): ReactElement {
  const { tw } = useTheme();
  return (
    <View style={tw('flex-row gap-2')}>
      {STREAM_PRESETS.map(({ id, name, url }) => (
        <Touchable
          key={id}
          aria-label={name}
          disabled={disabled}
          onPress={() => onSelect({ ...createRtmpOutput(name), url })}
          classes="flex-1 items-center gap-2 rounded-control bg-control py-4"
        >
          <Icon icon={PRESET_ICONS[id]} color="accent" size={26} />
          <Text font="semibold" numberOfLines={1}>
            {name}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}
