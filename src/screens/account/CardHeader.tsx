import type { ReactElement } from 'react';
import { View } from 'react-native';
import { IconBox, type IconComponent } from '../../components/Icon';
import { Text } from '../../components/Text';
import { useTheme } from '../../theme/theme';

interface CardHeaderProps {
  icon: IconComponent;
  title: string;
  subtitle?: string;
}

export function CardHeader({ icon, title, subtitle }: CardHeaderProps): ReactElement {
  const { tw } = useTheme();
  return (
    <View style={tw('flex-row items-center gap-3')}>
      <IconBox icon={icon} />
      <View style={tw('flex-1')}>
        <Text role="heading" font="semibold" numberOfLines={2} classes="text-lg">
          {title}
        </Text>
        {subtitle && <Text classes="text-muted">{subtitle}</Text>}
      </View>
    </View>
  );
}
