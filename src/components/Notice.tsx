import type { ClassValue } from 'clsx';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useAnnouncement } from '../hooks/use-announcement';
import { useTheme } from '../theme/theme';
import { Icon } from './Icon';
import { Text } from './Text';

const TONE_ICONS = {
  accent: Info,
  success: CircleCheck,
  warning: TriangleAlert,
  danger: CircleAlert,
};

interface NoticeProps {
  tone: keyof typeof TONE_ICONS;
  message: string;
  /** A button for the next step. */
  action?: ReactNode;
  classes?: ClassValue;
}

/** An inline message or banner. All but the informative `accent` tone are announced. */
export function Notice({ tone, message, action, classes }: NoticeProps): ReactElement {
  const { tw } = useTheme();
  useAnnouncement(tone === 'accent' ? undefined : message);
  return (
    <View
      style={tw(
        'min-h-11 flex-row items-center gap-2.5 rounded-control px-3',
        `bg-${tone}-soft`,
        classes,
      )}
    >
      <Icon icon={TONE_ICONS[tone]} color={tone} />
      <Text role="alert" font="medium" classes="shrink grow py-2.5">
        {message}
      </Text>
      {action}
    </View>
  );
}
