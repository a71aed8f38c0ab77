import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconComponent } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { useTheme } from '../../../theme/theme';

interface PanelMessageProps {
  message: string;
  icon?: IconComponent;
  /** A button for the next step. */
  children?: ReactNode;
}

/** Fills a panel that has nothing to control. */
export function PanelMessage({ message, icon, children }: PanelMessageProps): ReactElement {
  const { tw } = useTheme();
  return (
    <View style={tw('flex-1 items-center justify-center gap-3 rounded-control bg-inset px-4')}>
      {icon && <Icon icon={icon} color="muted" size={28} />}
      <Text classes="text-center text-muted">{message}</Text>
      {children}
    </View>
  );
}
