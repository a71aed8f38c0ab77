import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../../components/Text';
import { useTheme } from '../../theme/theme';

interface ViewfinderMessageProps {
  /** An icon or a spinner. */
  symbol: ReactNode;
  title?: string;
  message: string;
  /** A button for the next step. */
  children?: ReactNode;
}

/** Takes the place of a camera's picture. */
export function ViewfinderMessage({
  symbol,
  title,
  message,
  children,
}: ViewfinderMessageProps): ReactElement {
  const { tw } = useTheme();
  return (
    <View style={tw('grow items-center justify-center gap-4 p-5')}>
      {symbol}
      <View role="status" style={tw('max-w-72 gap-1')}>
        {title && (
          <Text font="semibold" classes="text-center text-lg text-on-fill">
            {title}
          </Text>
        )}
        <Text classes="text-center text-base text-video-muted">{message}</Text>
      </View>
      {children}
    </View>
  );
}
