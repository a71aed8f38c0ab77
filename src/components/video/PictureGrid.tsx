import { Children, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useScreenClass } from '../../hooks/use-screen-class';
import { useTheme } from '../../theme/theme';

/** Lays out pictures in a wide sheet: four to a row, or two on an upright phone. */
export function PictureGrid({ children }: { children: ReactNode }): ReactElement {
  const { tw } = useTheme();
  const { isPhone, isLandscape } = useScreenClass();
  const cellStyle = tw('p-1.5', isPhone && !isLandscape ? 'w-1/2' : 'w-1/4');
  return (
    <View style={tw('-m-1.5 flex-row flex-wrap')}>
      {Children.map(children, (child) => child && <View style={cellStyle}>{child}</View>)}
    </View>
  );
}
