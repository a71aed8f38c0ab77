import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import CirclePlay from 'lucide-react-native/icons/circle-play';
import Disc3 from 'lucide-react-native/icons/disc-3';
import Move from 'lucide-react-native/icons/move';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../../components/Card';
import { TabBar } from '../../../components/TabBar';
import { useScreenClass } from '../../../hooks/use-screen-class';
import { useTheme } from '../../../theme/theme';
import { AudioPanel } from '../audio/AudioPanel';
import { MediaPanel } from '../media/MediaPanel';
import { PtzPanel } from '../ptz/PtzPanel';
import { ControlWheel } from '../wheel/ControlWheel';
import { OutputsPanel } from './OutputsPanel';
import { SwitchPanel } from './SwitchPanel';

const Tabs = createBottomTabNavigator();

/**
 * In the tabs' order: Switch, Wheel, Audio, PTZ, Media, Outputs. Each panel fills the same card,
 * which is from 180 points high and 300 wide.
 */
const PANELS = [
  {
    name: 'SwitchPanel',
    labelKey: 'switcher.panels.switch',
    icon: ArrowLeftRight,
    component: SwitchPanel,
  },
  { name: 'WheelPanel', labelKey: 'switcher.panels.wheel', icon: Disc3, component: ControlWheel },
  { name: 'AudioPanel', labelKey: 'mixer.panel', icon: Volume2, component: AudioPanel },
  { name: 'PtzPanel', labelKey: 'ndi.ptz.title', icon: Move, component: PtzPanel },
  {
    name: 'MediaPanel',
    labelKey: 'switcher.panels.media',
    icon: CirclePlay,
    component: MediaPanel,
  },
  { name: 'OutputsPanel', labelKey: 'outputs.title', icon: RadioTower, component: OutputsPanel },
] as const;

interface PanelsProps {
  tabPosition: 'left' | 'bottom';
  /** Controls between the card and bottom tabs, which no panel covers. */
  children?: ReactNode;
}

export function Panels({ tabPosition, children }: PanelsProps): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { isPhone } = useScreenClass();
  // A tablet shows the control wheel beside the panels.
  const tabs = PANELS.filter(({ name }) => isPhone || name !== 'WheelPanel').map((panel) => ({
    ...panel,
    label: t(panel.labelKey),
  }));
  const isVertical = tabPosition === 'left';

  return (
    <Tabs.Navigator
      // By default, Android's Back would change the panel, even under the lock.
      backBehavior="none"
      screenOptions={{
        headerShown: false,
        tabBarPosition: tabPosition,
        sceneStyle: tw('bg-background'),
      }}
      screenLayout={({ children: panel }) => (
        <Card classes={['flex-1 overflow-hidden', isPhone ? 'p-2' : 'p-3.5']}>{panel}</Card>
      )}
      tabBar={({ state, navigation }) => (
        <View style={tw('gap-2', isVertical ? 'mr-2' : 'mt-2')}>
          {children}
          <TabBar
            state={state}
            navigation={navigation}
            tabs={tabs}
            isVertical={isVertical}
            classes={isVertical && 'w-17 flex-1'}
          />
        </View>
      )}
    >
      {tabs.map(({ name, component }) => (
        <Tabs.Screen key={name} name={name} component={component} />
      ))}
    </Tabs.Navigator>
  );
}
