import Gauge from 'lucide-react-native/icons/gauge';
import ThermometerSun from 'lucide-react-native/icons/thermometer-sun';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAppStore, useRuntime, useShow } from '../../hooks/use-runtime';
import type { DeviceWarning } from '../../services/output/output-summary';
import { useTheme } from '../../theme/theme';
import { Button } from '../Button';
import { Icon } from '../Icon';
import { Text } from '../Text';

const WARNING_ICONS = { overheating: ThermometerSun, overloaded: Gauge };

/** Says what heat or load does to the show, and lists the remedies. */
export function DeviceWarningCard({ warning }: { warning: DeviceWarning }): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { preferences } = useRuntime().stores;
  const hasNdiSources = useShow(({ sources }) => sources.some(({ kind }) => kind === 'ndi'));
  const isNdiPreviewModeOn = useAppStore('preferences', (state) => state.isNdiPreviewModeOn);
  const { title, effect, steps } = t(`outputs.deviceWarnings.${warning}`, { returnObjects: true });
  return (
    <View style={tw('gap-3 rounded-card bg-warning-soft p-3.5')}>
      <View accessible role="alert" style={tw('flex-row items-center gap-3')}>
        <View style={tw('h-11 w-11 items-center justify-center rounded-control bg-caution')}>
          <Icon icon={WARNING_ICONS[warning]} color="on-key" size={22} />
        </View>
        <View style={tw('flex-1')}>
          <Text font="semibold" classes="text-base">
            {title}
          </Text>
          <Text classes="text-warning">{effect}</Text>
        </View>
      </View>
      <View style={tw('gap-1.5')}>
        {steps.map((step, index) => (
          <View key={step} style={tw('flex-row gap-3')}>
            <Text font="mono" classes="w-11 text-center text-warning">
              {index + 1}
            </Text>
            <Text classes="flex-1">{step}</Text>
          </View>
        ))}
      </View>
      {warning === 'overloaded' && hasNdiSources && !isNdiPreviewModeOn && (
        <Button
          label={t('outputs.deviceWarnings.useNdiPreviewMode')}
          onPress={() => preferences.setState({ isNdiPreviewModeOn: true })}
        />
      )}
    </View>
  );
}
