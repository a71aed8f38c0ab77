import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useAppStore, useShow } from '../../../hooks/use-runtime';
import { useScreenClass } from '../../../hooks/use-screen-class';
import { useTheme } from '../../../theme/theme';
import { TransitionButton } from '../transition/TransitionButton';
import { FirstRunGuide } from './FirstRunGuide';

export function SwitchPanel(): ReactElement {
  const { tw } = useTheme();
  const { isPhone } = useScreenClass();
  const isGuideDismissed = useAppStore('preferences', (state) => state.isGuideDismissed);
  const canSwitch = useShow(({ sources }) => sources.length > 1);
  return (
    <View style={tw('flex-1 justify-end gap-2')}>
      {!isGuideDismissed && !canSwitch && <FirstRunGuide />}
      {isPhone && <TransitionButton />}
    </View>
  );
}
