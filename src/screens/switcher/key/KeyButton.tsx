import type { ClassValue } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LiveButton } from '../../../components/LiveButton';
import { useOpenOverlay } from '../../../components/overlay/overlay-context';
import { Text } from '../../../components/Text';
import { useAction } from '../../../hooks/use-action';
import { useTheme } from '../../../theme/theme';
import { KeySourceSheet } from './KeySourceSheet';

/** Turns the downstream key on and off. Without a key source, it asks for one. */
export function KeyButton({ classes }: { classes?: ClassValue }): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const openOverlay = useOpenOverlay();
  const { isActive, disabledReason, run } = useAction('toggleKey');
  const label = t(isActive ? 'switcher.key.on' : 'switcher.key.off');
  const idleText = disabledReason ? 'text-muted' : 'text-text';

  return (
    <LiveButton
      label={label}
      aria-selected={isActive}
      accessibilityHint={disabledReason}
      onTouchDown={disabledReason ? () => openOverlay(<KeySourceSheet />) : run}
      classes={[
        'min-h-11 flex-row items-center justify-center gap-1.5 rounded-control',
        isActive ? 'bg-program-fill' : 'bg-control',
        classes,
      ]}
    >
      <View style={tw('h-2 w-2 rounded-full', isActive ? 'bg-on-fill' : 'border border-muted')} />
      <Text font="semibold" numberOfLines={1} classes={isActive ? 'text-on-fill' : idleText}>
        {label}
      </Text>
    </LiveButton>
  );
}
