import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useScreenClass } from '../../hooks/use-screen-class';
import { ThemeProvider, useTheme } from '../../theme/theme';
import { Backdrop } from '../Backdrop';
import { LockButton } from './LockButton';
import { useShowLock } from './use-show-lock';

/**
 * Hides open sheets while the show is locked and keeps what was typed in them. Their modal still
 * takes every touch, so it gets an unlock button exactly over the top bar's.
 */
export function SheetLock({ children }: { children: ReactNode }): ReactElement {
  const { tw } = useTheme();
  const { isPhone } = useScreenClass();
  const { top, right } = useSafeAreaInsets();
  const { isLocked, showUnlockHint } = useShowLock();
  return (
    <>
      <View style={tw('flex-1', isLocked && 'hidden')}>{children}</View>
      {isLocked && (
        <ThemeProvider scheme="dark">
          <Backdrop onPress={showUnlockHint} />
          <View style={[tw('absolute', isPhone ? 'mr-2.5 mt-1' : 'mr-3 mt-2'), { top, right }]}>
            <LockButton />
          </View>
        </ThemeProvider>
      )}
    </>
  );
}
