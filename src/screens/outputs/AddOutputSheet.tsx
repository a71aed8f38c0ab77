import Gamepad2 from 'lucide-react-native/icons/gamepad-2';
import SquarePlay from 'lucide-react-native/icons/square-play';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, type IconComponent } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { OUTPUT_ICONS } from '../../components/outputs/output-icons';
import { useOverlayControls } from '../../components/overlay/overlay-context';
import { Sheet } from '../../components/overlay/Sheet';
import { SectionLabel, Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { createUniqueName } from '../../domain/document/fields';
import {
  createHdmiOutput,
  createRecordOutput,
  createRtmpOutput,
  createSrtOutput,
  MAX_OUTPUT_COUNT,
  type Output,
} from '../../domain/output/output-schema';
import { STREAM_PRESETS, type StreamPreset } from '../../domain/output/stream-presets';
import { useRuntime, useShow } from '../../hooks/use-runtime';
import { useTheme } from '../../theme/theme';
import { useOpenEditor } from './output-editors';

const PRESET_ICONS: Record<StreamPreset['id'], IconComponent> = {
  youtube: SquarePlay,
  twitch: Gamepad2,
  facebook: Users,
};

/** The kinds below the presets, in their order. */
const KIND_ROWS = [
  { kind: 'rtmp', createOutput: createRtmpOutput },
  { kind: 'srt', createOutput: createSrtOutput },
  { kind: 'record', createOutput: createRecordOutput },
  { kind: 'hdmi', createOutput: createHdmiOutput },
] as const;

export function AddOutputSheet(): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { services } = useRuntime();
  const { closeOverlay } = useOverlayControls();
  const openEditor = useOpenEditor();
  const outputs = useShow((document) => document.outputs);
  const isFull = outputs.length >= MAX_OUTPUT_COUNT;
  const hasHdmi = outputs.some(({ kind }) => kind === 'hdmi');

  function addOutput(template: Output): void {
    const output = { ...template, name: createUniqueName(template.name, outputs) };
    closeOverlay();
    if (output.kind === 'hdmi') {
      services.outputs.saveOutput(output);
    } else {
      void openEditor(output);
    }
  }

  return (
    <Sheet title={t('outputs.add.title')}>
      {isFull && (
        <Notice
          tone="warning"
          message={t('outputs.errors.outputLimit', { limit: MAX_OUTPUT_COUNT })}
        />
      )}
      <View style={tw('gap-2')}>
        <SectionLabel>{t('outputs.add.platforms')}</SectionLabel>
        <View style={tw('flex-row gap-2')}>
          {STREAM_PRESETS.map(({ id, name, url }) => (
            <Touchable
              key={id}
              aria-label={name}
              disabled={isFull}
              onPress={() => addOutput({ ...createRtmpOutput(name), url })}
              classes="flex-1 items-center gap-2 rounded-control bg-control py-4"
            >
              <Icon icon={PRESET_ICONS[id]} color="accent" size={26} />
              <Text font="semibold" numberOfLines={1}>
                {name}
              </Text>
            </Touchable>
          ))}
        </View>
      </View>
      <View style={tw('gap-1')}>
        <SectionLabel>{t('outputs.add.others')}</SectionLabel>
        {KIND_ROWS.map(({ kind, createOutput }) => {
          const isTaken = kind === 'hdmi' && hasHdmi;
          return (
            <ListRow
              key={kind}
              icon={OUTPUT_ICONS[kind]}
              title={t(`outputs.kinds.${kind}`)}
              subtitle={t(isTaken ? 'outputs.add.hdmiExists' : `outputs.add.hints.${kind}`)}
              disabled={isFull || isTaken}
              onPress={() => addOutput(createOutput(t(`outputs.kinds.${kind}`)))}
            />
          );
        })}
      </View>
    </Sheet>
  );
}
