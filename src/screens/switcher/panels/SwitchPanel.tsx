import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useAppStore, useShow } from '../../../hooks/use-runtime';
import { useScreenClass } from '../../../hooks/use-screen-class';
import { useTheme } from '../../../theme/theme';
import { KeySourceButton } from '../key/KeySourceButton';
import { LayoutButtons } from '../layouts/LayoutButtons';
import { AllSourcesButton } from '../multiview/AllSourcesButton';
import { MultiviewButton } from '../multiview/MultiviewButton';
import { FadeToBlackButton } from '../transition/FadeToBlackButton';
import { TransitionButton } from '../transition/TransitionButton';
import { FirstRunGuide } from './FirstRunGuide';

export function SwitchPanel(): ReactElement {
  const { tw } = useTheme();
  const { isPhone } = useScreenClass();
  const isGuideDismissed = useAppStore('preferences', (state) => state.isGuideDismissed);
  const canSwitch = useShow(({ sources }) => sources.length > 1);
  const hasLayouts = useShow(({ layouts }) => layouts.length > 0);
  const hasFourTiles = useShow(({ multiview }) => multiview.tiles.length === 4);
  return (
    <View style={tw('flex-1', isPhone ? 'gap-1.5' : 'gap-2')}>
      <View style={tw('flex-1')}>
        {!isGuideDismissed && !canSwitch && !hasLayouts ? <FirstRunGuide /> : <LayoutButtons />}
      </View>
      {isPhone && (
        <View style={tw('flex-row gap-1.5')}>
          <TransitionButton />
          <KeySourceButton />
          <MultiviewButton />
        </View>
      )}
      {/* A phone with four tiles shows these two beside the tiles. */}
      {!(isPhone && hasFourTiles) && (
        <View style={tw('flex-row gap-1.5')}>
          <AllSourcesButton />
          <FadeToBlackButton />
        </View>
      )}
    </View>
  );
}
