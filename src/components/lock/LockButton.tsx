import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useTheme } from '../../theme/theme';
import { IconButton } from '../Button';
import { Icon } from '../Icon';
import { UnlockRing } from './UnlockRing';
import { useShowLock } from './use-show-lock';

const UNLOCK_HOLD_MS = 2000;

function UnlockButton(): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { setLocked, showUnlockHint } = useShowLock();
  const [isHeld, setIsHeld] = useState(false);
  return (
    <Pressable
      role="button"
      aria-label={t('lock.unlock')}
      accessibilityHint={t('lock.hint')}
      accessibilityActions={[{ name: 'longpress', label: t('lock.unlock') }]}
      onAccessibilityAction={() => setLocked(false)}
      delayLongPress={UNLOCK_HOLD_MS}
      onPressIn={() => setIsHeld(true)}
      onPressOut={() => setIsHeld(false)}
      onLongPress={() => setLocked(false)}
      onPress={showUnlockHint}
      style={tw('h-11 w-11', isHeld && 'p-0.5')}
    >
      <View style={tw('flex-1 items-center justify-center rounded-full bg-caution')}>
        <Icon icon={Lock} color="on-key" size={20} />
      </View>
      {isHeld && <UnlockRing durationMs={UNLOCK_HOLD_MS} />}
    </Pressable>
  );
}

/** A tap locks and a long press unlocks. They are two buttons, so that lifting never locks again. */
export function LockButton(): ReactElement {
  const { t } = useTranslation();
  const { isLocked, setLocked } = useShowLock();
  if (isLocked) {
    return <UnlockButton />;
  }
  return (
    <IconButton
      icon={LockOpen}
      label={t('lock.lock')}
      variant="secondary"
      onPress={() => setLocked(true)}
    />
  );
}
