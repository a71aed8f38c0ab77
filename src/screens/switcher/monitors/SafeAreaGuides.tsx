import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useAppStore } from '../../../hooks/use-runtime';
import { useTheme } from '../../../theme/theme';

/** EBU R 95: action stays 3.5% from each edge, and graphics 5%. */
const SAFE_MARGINS = ['3.5%', '5%'] as const;

/** Drawn over a monitor while the guides are on. They are never part of an output. */
export function SafeAreaGuides(): ReactElement | null {
  const { tw } = useTheme();
  if (!useAppStore('preferences', (state) => state.showsSafeAreas)) {
    return null;
  }
  return (
    <View
      testID="safe-area-guides"
      style={[
        tw('absolute inset-0 items-center justify-center opacity-60'),
        { pointerEvents: 'none' },
      ]}
    >
      {SAFE_MARGINS.map((margin) => (
        <View
          key={margin}
          style={[
            tw('absolute border border-on-fill'),
            { top: margin, right: margin, bottom: margin, left: margin },
          ]}
        />
      ))}
      <View style={tw('absolute h-px w-4 bg-on-fill')} />
      <View style={tw('absolute h-4 w-px bg-on-fill')} />
    </View>
  );
}
