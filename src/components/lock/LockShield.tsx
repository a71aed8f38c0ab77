import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../theme/theme';
import { Backdrop } from '../Backdrop';
import { useShowLock } from './use-show-lock';

/** While the show is locked, keeps every touch from its children and says how to unlock. */
export function LockShield({ children }: { children: ReactNode }): ReactElement {
  const { tw } = useTheme();
  const { isLocked, showUnlockHint } = useShowLock();
  return (
    <View style={tw('flex-1')}>
      {/* On Android, gesture-handler passes touches through a transparent view on top. */}
      <View
        collapsable={false}
        style={[tw('flex-1'), { pointerEvents: isLocked ? 'none' : 'auto' }]}
      >
        {children}
      </View>
      {isLocked && <Backdrop onPress={showUnlockHint} />}
    </View>
  );
}
