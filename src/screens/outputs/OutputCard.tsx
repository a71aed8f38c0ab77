import Check from 'lucide-react-native/icons/check';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon, IconBox } from '../../components/Icon';
import { OUTPUT_ICONS } from '../../components/outputs/output-icons';
import { StartStopButton } from '../../components/outputs/OutputButtons';
import { useOutputCondition } from '../../components/outputs/use-output-condition';
import { useOpenOverlay } from '../../components/overlay/overlay-context';
import { StatusPill } from '../../components/StatusPill';
import { CONSOLE_FONT_SCALE, Text } from '../../components/Text';
import { useFontScale } from '../../components/text-system';
import { Touchable } from '../../components/Touchable';
import type { Output } from '../../domain/output/output-schema';
import { useAppStore, useRuntime } from '../../hooks/use-runtime';
import { getNdiOutputMode } from '../../stores/ndi-store';
import { useTheme } from '../../theme/theme';
import { MatrixButton } from './MatrixButton';
import { describeDestination } from './output-editors';
import { OutputMenu } from './OutputMenu';
import { OutputStatusArea } from './OutputStatusArea';

interface OutputCardProps {
  output: Output;
}

function GoLiveCheckbox({ output: { id, isEnabled } }: OutputCardProps): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { outputs } = useRuntime().services;
  return (
    <Touchable
      role="checkbox"
      aria-label={t('outputs.joinsGoLive')}
      aria-checked={isEnabled}
      onPress={() => outputs.setOutputEnabled(id, !isEnabled)}
      classes="min-h-11 flex-1 flex-row items-center gap-2 pl-1"
    >
      <View
        style={tw(
          'h-5 w-5 items-center justify-center rounded-sm',
          isEnabled ? 'bg-accent-fill' : 'border border-muted',
        )}
      >
        {isEnabled && <Icon icon={Check} color="on-fill" size={15} />}
      </View>
      <Text classes="shrink text-muted">{t('outputs.joinsGoLive')}</Text>
    </Touchable>
  );
}

export function OutputCard({ output }: OutputCardProps): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const openOverlay = useOpenOverlay();
  const hasLargeText = useFontScale() > CONSOLE_FONT_SCALE;
  const { label, tone } = useOutputCondition(output);
  const ndiMode = useAppStore('ndi', getNdiOutputMode);

  return (
    <Card role="group" aria-label={output.name} classes="grow gap-2.5 p-3">
      <View style={tw('flex-row items-center gap-3')}>
        {!hasLargeText && <IconBox icon={OUTPUT_ICONS[output.kind]} />}
        <View style={tw('flex-1')}>
          <Text font="semibold" numberOfLines={1} classes="text-base">
            {output.name}
          </Text>
          <Text numberOfLines={1} classes="text-muted">
            {describeDestination(output, ndiMode)}
          </Text>
        </View>
        <StatusPill tone={tone} label={label} />
        <IconButton
          icon={Ellipsis}
          label={t('common.moreFor', { name: output.name })}
          onPress={() => openOverlay(<OutputMenu output={output} />)}
          classes="-mx-2"
        />
      </View>
      <MatrixButton output={output} />
      <OutputStatusArea output={output} />
      <View style={tw('mt-auto flex-row items-center gap-2')}>
        <GoLiveCheckbox output={output} />
        <StartStopButton output={output} classes="min-w-30" />
      </View>
    </Card>
  );
}
