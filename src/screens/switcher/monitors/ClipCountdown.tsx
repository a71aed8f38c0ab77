import Film from 'lucide-react-native/icons/film';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { useConsoleState } from '../../../hooks/use-action';
import { useScreenClass } from '../../../hooks/use-screen-class';
import { getProgramCountdownSeconds } from '../../../services/source/clip-countdown';
import { useTheme } from '../../../theme/theme';
import { formatDuration } from '../../../utils/format-duration';

const WARNING_SECONDS = 10;

/** The remaining time of the clip on Program. It re-renders once a second. */
export function ClipCountdown(): ReactElement | null {
  const { tw } = useTheme();
  const { isPhone } = useScreenClass();
  const seconds = useConsoleState(getProgramCountdownSeconds);
  if (seconds === null) {
    return null;
  }
  const isEnding = seconds <= WARNING_SECONDS;
  const color = isEnding ? 'on-key' : 'on-fill';
  return (
    <View
      style={tw(
        'absolute flex-row items-center gap-1.5 rounded-badge py-0.5',
        isPhone ? 'bottom-1.5 right-1.5 px-1.5' : 'bottom-2 right-2 px-2.5',
        isEnding ? 'bg-caution' : 'bg-scrim',
      )}
    >
      <Icon icon={Film} color={color} size={isPhone ? 14 : 18} />
      <Text
        font="mono"
        allowFontScaling={false}
        classes={[isPhone ? 'text-base' : 'text-[23px] leading-8', `text-${color}`]}
      >
        {`−${formatDuration(seconds * 1000, 'short')}`}
      </Text>
    </View>
  );
}
