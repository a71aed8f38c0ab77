import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { useTheme } from '../../theme/theme';
import { LockContext, useControlLock } from './lock-context';

/** A view that dims as a whole while the show is locked. */
export function ControlGroup({ style, children, ...props }: ViewProps): ReactElement {
  const { tw } = useTheme();
  const { isLocked, dimClass } = useControlLock();
  return (
    <View {...props} style={[style, tw(dimClass)]}>
      <LockContext value={isLocked ? 'dimmed' : 'unlocked'}>{children}</LockContext>
    </View>
  );
}
