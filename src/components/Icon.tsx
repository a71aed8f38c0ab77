import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ColorName } from '../theme/colors';
import { useTheme } from '../theme/theme';

export type IconComponent = LucideIcon;

interface IconProps {
  icon: IconComponent;
  color?: ColorName;
  size?: number;
}

export function Icon({ icon: Glyph, color = 'text', size = 18 }: IconProps): ReactElement {
  return (
    <Glyph
      color={useTheme().colors[color]}
      size={size}
      strokeWidth={1.9}
      style={{ flexShrink: 0 }}
    />
  );
}

export function IconBox({ icon, color = 'accent' }: Omit<IconProps, 'size'>): ReactElement {
  const { tw } = useTheme();
  return (
    <View style={tw('h-11 w-11 items-center justify-center rounded-control bg-control')}>
      <Icon icon={icon} color={color} size={20} />
    </View>
  );
}
