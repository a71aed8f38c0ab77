import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { ShowPage } from '../../components/show/ShowPage';
import { CONSOLE_FONT_SCALE } from '../../components/Text';
import { MaxFontScaleContext } from '../../components/text-system';
import { useMeasuredSize } from '../../hooks/use-measured-size';
import { useScreenClass } from '../../hooks/use-screen-class';
import { useTheme } from '../../theme/theme';
import { PhoneConsole } from './PhoneConsole';
import { TabletConsole } from './TabletConsole';

export function SwitcherScreen(): ReactElement {
  const { tw } = useTheme();
  const { isPhone } = useScreenClass();
  const windowSize = useWindowDimensions();
  const [measuredSize, onLayout] = useMeasuredSize();
  const size = measuredSize.width > 0 ? measuredSize : windowSize;

  return (
    <ShowPage>
      <View onLayout={onLayout} style={tw('flex-1', isPhone ? 'mx-2.5 mb-2' : 'mx-3 mb-3')}>
        <MaxFontScaleContext value={CONSOLE_FONT_SCALE}>
          {isPhone ? <PhoneConsole size={size} /> : <TabletConsole size={size} />}
        </MaxFontScaleContext>
      </View>
    </ShowPage>
  );
}
