import type { ClassValue } from 'clsx';
import Pause from 'lucide-react-native/icons/pause';
import type { ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';
import { ACTION_ICONS } from '../../components/action-icons';
import { Icon } from '../../components/Icon';
import { LiveButton } from '../../components/LiveButton';
import { Text } from '../../components/Text';
import type { WheelActionId } from '../../domain/switcher/action-ids';
import { useAction, type ActionState } from '../../hooks/use-action';
import type { ColorName } from '../../theme/colors';
import { useTheme } from '../../theme/theme';

/** Returns the background of an action's button, and the colours of its icon and label. */
export function getActionColors({
  isActive,
  isOnAir,
}: ActionState): Record<'fill' | 'icon' | 'label', ColorName> {
  if (isOnAir) {
    return { fill: 'program-fill', icon: 'on-fill', label: 'on-fill' };
  }
  return isActive
    ? { fill: 'accent-soft', icon: 'accent', label: 'accent' }
    : { fill: 'control', icon: 'text', label: 'muted' };
}

interface ActionButtonProps {
  actionId: WheelActionId;
  classes?: ClassValue;
  style?: ViewStyle;
}

/** Runs an action of the table on touch-down. While the action is disabled, a touch says why. */
export function ActionButton({ actionId, classes, style }: ActionButtonProps): ReactElement {
  const { tw } = useTheme();
  const action = useAction(actionId);
  const colors = getActionColors(action);
  const icon = actionId === 'togglePlayback' && action.isActive ? Pause : ACTION_ICONS[actionId];
  return (
    <LiveButton
      label={action.label}
      aria-selected={action.isActive}
      accessibilityHint={action.disabledReason}
      onTouchDown={action.run}
      classes={['min-h-11 justify-center rounded-control', `bg-${colors.fill}`, classes]}
      style={style}
    >
      <View style={tw('items-center gap-0.5', action.disabledReason && 'opacity-40')}>
        <Icon icon={icon} color={colors.icon} />
        <Text
          font="medium"
          numberOfLines={1}
          allowFontScaling={false}
          classes={['text-xs', `text-${colors.label}`]}
        >
          {action.shortLabel}
        </Text>
      </View>
    </LiveButton>
  );
}
