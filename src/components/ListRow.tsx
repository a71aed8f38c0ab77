import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from '../theme/theme';
import { IconBox, type IconComponent } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const ROW_CLASSES = 'min-h-13 flex-row items-center gap-3 py-1';

export interface ListRowProps extends Pick<
  TouchableProps,
  'onPress' | 'disabled' | 'role' | 'aria-checked'
> {
  title: string;
  subtitle?: ReactNode;
  icon?: IconComponent;
  isDestructive?: boolean;
  /** Shown at the end of the row. */
  accessory?: ReactNode;
}

export function ListRow({
  title,
  subtitle,
  icon,
  isDestructive = false,
  accessory,
  ...props
}: ListRowProps): ReactElement {
  const { tw } = useTheme();
  const content = (
    <>
      {icon && <IconBox icon={icon} color={isDestructive ? 'danger' : 'accent'} />}
      <View style={tw('flex-1')}>
        <Text
          font="medium"
          numberOfLines={3}
          classes={['text-base', isDestructive && 'text-danger']}
        >
          {title}
        </Text>
        {subtitle !== undefined && <Text classes="text-muted">{subtitle}</Text>}
      </View>
      {accessory}
    </>
  );
  if (!props.onPress) {
    return <View style={tw(ROW_CLASSES)}>{content}</View>;
  }
  return (
    <Touchable
      aria-label={title}
      accessibilityHint={typeof subtitle === 'string' ? subtitle : undefined}
      {...props}
      classes={ROW_CLASSES}
    >
      {content}
    </Touchable>
  );
}
