import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { useOpenOverlay, useOverlayControls } from '../../components/overlay/overlay-context';
import { SourcePickerSheet } from '../../components/overlay/SourcePickerSheet';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { VideoFrame } from '../../components/video/VideoFrame';
import { MATRIX_FEEDS, type Output } from '../../domain/output/output-schema';
import { useRuntime, useShow } from '../../hooks/use-runtime';
import { useScreenClass } from '../../hooks/use-screen-class';
import { useToastOnError } from '../../hooks/use-task';
import { getMatrixSourceName } from '../../services/output/matrix-source-name';
import { useTheme } from '../../theme/theme';

interface MatrixProps {
  output: Output;
}

function MatrixSheet({ output }: MatrixProps): ReactElement {
  const { t } = useTranslation();
  const { outputs } = useRuntime().services;
  const { closeOverlay } = useOverlayControls();
  const runTask = useToastOnError();

  function selectSource(matrixSource: string): void {
    closeOverlay();
    void runTask(() => outputs.setMatrixSource(output.id, matrixSource));
  }

  return (
    <SourcePickerSheet
      title={t('outputs.matrix.title', { name: output.name })}
      selectedId={output.matrixSource}
      onSelect={selectSource}
    >
      <SegmentedControl<string>
        label={t('outputs.matrix.source')}
        options={MATRIX_FEEDS.map((feed) => ({ value: feed, label: t(`outputs.feeds.${feed}`) }))}
        value={output.matrixSource}
        onChange={selectSource}
      />
      <Text classes="-mt-2 text-muted">{t('outputs.matrix.cleanHint')}</Text>
    </SourcePickerSheet>
  );
}

/** Shows what an output sends, and opens the matrix to change it. */
export function MatrixButton({ output }: MatrixProps): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { isPhone } = useScreenClass();
  const openOverlay = useOpenOverlay();
  const source = useShow((document) => getMatrixSourceName(document, output.matrixSource));
  return (
    <Touchable
      aria-label={t('outputs.matrix.choose', { name: output.name, source })}
      onPress={() => openOverlay(<MatrixSheet output={output} />)}
      classes="flex-row items-center gap-3 rounded-control bg-control p-1.5 pr-3"
    >
      <VideoFrame feed={output.matrixSource} classes={isPhone ? 'w-22' : 'w-44'} />
      <View style={tw('flex-1')}>
        <Text classes="text-xs text-muted">{t('outputs.matrix.source')}</Text>
        <Text font="semibold" numberOfLines={2} classes={!isPhone && 'text-base'}>
          {source}
        </Text>
      </View>
      <Icon icon={ChevronDown} color="muted" />
    </Touchable>
  );
}
