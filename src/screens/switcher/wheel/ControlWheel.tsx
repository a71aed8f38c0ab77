import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { SectionLabel, Text } from '../../../components/Text';
import { useMeasuredSize } from '../../../hooks/use-measured-size';
import { useAppStore, useShow } from '../../../hooks/use-runtime';
import { useTheme } from '../../../theme/theme';
import { DurationDial } from './DurationDial';
import { WHEEL_TARGETS } from './wheel-targets';
import { WheelColumns } from './WheelColumns';
import { WheelRing } from './WheelRing';

const MIN_RING_DIAMETER = 205;

/** The dial of whatever is selected, with the operator's six buttons around it. */
export function ControlWheel(): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const [size, onLayout] = useMeasuredSize();
  const actionIds = useAppStore('preferences', (state) => state.wheelButtons);
  const selection = useAppStore('selection', (state) => state);
  const target = useShow((document) =>
    WHEEL_TARGETS.find(({ findName }) => findName(document, selection) !== undefined),
  );
  const name = useShow((document) => target?.findName(document, selection));
  const Dial = target?.Dial ?? DurationDial;
  const color = selection.bus === 'program' ? 'danger' : 'text';
  const diameter = Math.min(size.width, size.height);

  return (
    <View style={tw('flex-1 gap-1')}>
      <View style={tw('flex-row items-center justify-between gap-3')}>
        <SectionLabel>{t('switcher.wheel.title')}</SectionLabel>
        <View style={tw('flex-1 flex-row items-center justify-end gap-1.5')}>
          <Icon icon={target?.icon ?? Timer} color={color} size={14} />
          <Text font="semibold" numberOfLines={1} classes={`shrink text-xs text-${color}`}>
            {name ?? t('switcher.duration')}
          </Text>
        </View>
      </View>
      <View onLayout={onLayout} style={tw('flex-1')}>
        <View style={tw('absolute inset-0 items-center justify-center')}>
          {diameter >= MIN_RING_DIAMETER ? (
            <WheelRing diameter={diameter} actionIds={actionIds}>
              <Dial key={name} />
            </WheelRing>
          ) : (
            <WheelColumns size={size} actionIds={actionIds}>
              <Dial key={name} />
            </WheelColumns>
          )}
        </View>
      </View>
    </View>
  );
}
