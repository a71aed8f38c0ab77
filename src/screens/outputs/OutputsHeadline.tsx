import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { OutputStatusSheet } from '../../components/outputs/OutputStatusSheet';
import { useOpenOverlay } from '../../components/overlay/overlay-context';
import { CONSOLE_FONT_SCALE, Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useAppStore, useShow } from '../../hooks/use-runtime';
import { listHealthWarnings } from '../../services/output/output-summary';
import { getActiveOutputIds } from '../../stores/output-store';
import { useTheme } from '../../theme/theme';

/**
 * The count of running outputs, or the first health warning, which opens its explanation. The
 * height is fixed, so that a warning moves no output's buttons.
 */
export function OutputsHeadline(): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const openOverlay = useOpenOverlay();
  const outputs = useShow((document) => document.outputs);
  const activeCount = useAppStore('outputs', (state) => getActiveOutputIds(state).length);
  const warning = useAppStore('outputs', (state) => listHealthWarnings(outputs, state)[0]);
  const textProps = { numberOfLines: 1, maxFontSizeMultiplier: CONSOLE_FONT_SCALE };

  return (
    <View style={tw('h-11 flex-1 flex-row items-center')}>
      {warning ? (
        <Touchable
          aria-label={t(`outputs.summary.alerts.${warning}`)}
          onPress={() => openOverlay(<OutputStatusSheet />)}
          classes="h-11 shrink flex-row items-center gap-2 rounded-control bg-warning-soft px-3"
        >
          <Icon icon={TriangleAlert} color="warning" />
          <Text {...textProps} font="semibold" classes="shrink text-warning">
            {t(`outputs.summary.alerts.${warning}`)}
          </Text>
        </Touchable>
      ) : (
        <Text {...textProps} classes="shrink pl-1 text-muted">
          {t('outputs.runningCount', { activeCount, outputCount: outputs.length })}
        </Text>
      )}
    </View>
  );
}
