import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../../../components/Text';
import { Touchable, type TouchableProps } from '../../../components/Touchable';
import type { ColorName } from '../../../theme/colors';
import { useTheme } from '../../../theme/theme';

interface StripHeaderProps extends Omit<TouchableProps, 'children'> {
  /** A channel's number or a group's letter. */
  caption: string;
  captionColor: ColorName;
  name: string;
  nameColor?: ColorName;
  /** Shown after the caption. */
  badge?: ReactNode;
}

export function StripHeader({
  caption,
  captionColor,
  name,
  nameColor = 'text',
  badge,
  ...props
}: StripHeaderProps): ReactElement {
  const { tw } = useTheme();
  return (
    <Touchable {...props} classes="h-11 items-center justify-center gap-1">
      <View style={tw('flex-row items-center gap-1')}>
        <Text font="mono" allowFontScaling={false} classes={`text-xs text-${captionColor}`}>
          {caption}
        </Text>
        {badge}
      </View>
      <Text font="semibold" numberOfLines={1} classes={`max-w-full text-xs text-${nameColor}`}>
        {name}
      </Text>
    </Touchable>
  );
}
