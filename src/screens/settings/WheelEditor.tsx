import Pointer from 'lucide-react-native/icons/pointer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { ACTION_ICONS } from '../../components/action-icons';
import { Icon } from '../../components/Icon';
import { CONSOLE_FONT_SCALE, Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import type { WheelActionId } from '../../domain/switcher/action-ids';
import { useTheme } from '../../theme/theme';
import { createSectorPath, getWheelPoint, WHEEL_VIEW_BOX } from '../switcher/wheel/wheel-geometry';

const DIAMETER = 280;
const INNER_FRACTION = 0.46;
const BUTTON_SIZE = 70;
const BUTTON_RADIUS = (DIAMETER * (1 + INNER_FRACTION)) / 4;
const BUTTON_OFFSET = (DIAMETER - BUTTON_SIZE) / 2;

interface WheelEditorProps {
  actionIds: readonly WheelActionId[];
  onSelectButton(buttonIndex: number): void;
}

/** The control wheel's buttons in their places. Pressing one selects it and runs nothing. */
export function WheelEditor({ actionIds, onSelectButton }: WheelEditorProps): ReactElement {
  const { t } = useTranslation();
  const { tw, colors } = useTheme();
  const sectorDegrees = 360 / actionIds.length;

  return (
    <View
      style={[tw('items-center justify-center gap-1.5'), { width: DIAMETER, height: DIAMETER }]}
    >
      <Svg viewBox={WHEEL_VIEW_BOX} width="100%" height="100%" style={StyleSheet.absoluteFill}>
        {actionIds.map((_, index) => (
          <Path
            key={index}
            d={createSectorPath(
              100 * INNER_FRACTION,
              index * sectorDegrees,
              (index + 1) * sectorDegrees,
            )}
            fill={colors.control}
            stroke={colors.surface}
            strokeWidth={2.5}
          />
        ))}
      </Svg>
      <Icon icon={Pointer} color="muted" size={20} />
      <Text
        maxFontSizeMultiplier={CONSOLE_FONT_SCALE}
        classes="w-24 text-center text-xs text-muted"
      >
        {t('settings.controls.hint')}
      </Text>
      {actionIds.map((actionId, index) => {
        const { x, y } = getWheelPoint(BUTTON_RADIUS, (index + 0.5) * sectorDegrees);
        const { label, short } = t(`switcher.actions.${actionId}`, { returnObjects: true });
        return (
          <Touchable
            key={index}
            aria-label={t('settings.controls.buttonWithAction', { number: index + 1, label })}
            onPress={() => onSelectButton(index)}
            classes="absolute items-center justify-center gap-1"
            style={{
              left: BUTTON_OFFSET + x,
              top: BUTTON_OFFSET + y,
              width: BUTTON_SIZE,
              height: BUTTON_SIZE,
            }}
          >
            <Icon icon={ACTION_ICONS[actionId]} color="accent" size={22} />
            <Text
              font="medium"
              numberOfLines={1}
              maxFontSizeMultiplier={CONSOLE_FONT_SCALE}
              classes="text-xs"
            >
              {short}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
