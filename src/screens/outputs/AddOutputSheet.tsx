import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { OUTPUT_ICONS } from '../../components/outputs/output-icons';
import { useOverlayControls } from '../../components/overlay/overlay-context';
import { Sheet } from '../../components/overlay/Sheet';
import { SectionLabel } from '../../components/Text';
import { createUniqueName } from '../../domain/document/fields';
import {
  createHdmiOutput,
  createNdiOutput,
  createRecordOutput,
  createRtmpOutput,
  createSrtOutput,
  MAX_OUTPUT_COUNT,
  type Output,
} from '../../domain/output/output-schema';
import { useAppStore, useRuntime, useShow } from '../../hooks/use-runtime';
import { getNdiOutputMode, isNdiUnavailable } from '../../stores/ndi-store';
import { useTheme } from '../../theme/theme';
import { useOpenEditor } from './output-editors';
import { StreamPresetTiles } from './StreamPresetTiles';

/** The kinds below the presets, in their order. */
const KIND_ROWS = [
  { kind: 'rtmp', createOutput: createRtmpOutput },
  { kind: 'srt', createOutput: createSrtOutput },
  { kind: 'record', createOutput: createRecordOutput },
  { kind: 'ndi', createOutput: createNdiOutput },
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
  const hasNdi = !useAppStore('ndi', isNdiUnavailable);
  const ndiMode = useAppStore('ndi', getNdiOutputMode);

  function describeKind(kind: Output['kind']): string {
    if (kind === 'ndi') {
      return t(hasNdi ? `ndi.output.hints.${ndiMode}` : 'ndi.output.errors.ndiUnavailable');
    }
    return t(kind === 'hdmi' && hasHdmi ? 'outputs.add.hdmiExists' : `outputs.add.hints.${kind}`);
  }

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
        <StreamPresetTiles disabled={isFull} onSelect={addOutput} />
      </View>
      <View style={tw('gap-1')}>
        <SectionLabel>{t('outputs.add.others')}</SectionLabel>
        {KIND_ROWS.map(({ kind, createOutput }) => {
          const isUnavailable = (kind === 'hdmi' && hasHdmi) || (kind === 'ndi' && !hasNdi);
          const name = t(kind === 'ndi' ? 'ndi.output.defaultName' : `outputs.kinds.${kind}`);
          return (
            <ListRow
              key={kind}
              icon={OUTPUT_ICONS[kind]}
              title={t(`outputs.kinds.${kind}`)}
              subtitle={describeKind(kind)}
              disabled={isFull || isUnavailable}
              onPress={() => addOutput(createOutput(name))}
            />
          );
        })}
      </View>
    </Sheet>
  );
}
