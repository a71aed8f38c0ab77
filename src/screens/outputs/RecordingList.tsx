import { format } from 'date-fns/format';
import FilePlay from 'lucide-react-native/icons/file-play';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { Button, IconButton } from '../../components/Button';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { formatByteCount } from '../../components/outputs/format-output-values';
import { useRecordingTimeLeft } from '../../components/outputs/use-recording-time-left';
import { Confirmation } from '../../components/overlay/Confirmation';
import { useOpenOverlay } from '../../components/overlay/overlay-context';
import { StatusPill } from '../../components/StatusPill';
import { SectionLabel, Text } from '../../components/Text';
import { getFreeSpaceLevel } from '../../domain/output/free-space';
import { useAppStore, useRuntime } from '../../hooks/use-runtime';
import { useTask, useToastOnError } from '../../hooks/use-task';
import type { Recording } from '../../stores/output-store';
import { useTheme } from '../../theme/theme';

const COLLAPSED_ROW_COUNT = 8;

function RecordingRow({ recording }: { recording: Recording }): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { outputs } = useRuntime().services;
  const openOverlay = useOpenOverlay();
  const runTask = useToastOnError();
  const { name, byteCount, modifiedAtMs } = recording;

  const confirmation = (
    <Confirmation
      title={t('outputs.removeTitle', { name })}
      message={t('outputs.recordings.deleteMessage')}
      confirmLabel={t('common.delete')}
      onConfirm={() => outputs.deleteRecording(name)}
    />
  );
  return (
    <ListRow
      icon={FilePlay}
      title={name}
      subtitle={`${format(modifiedAtMs, 'd MMM yyyy, HH:mm')} · ${formatByteCount(byteCount)}`}
      accessory={
        <View style={tw('-mr-1.5 flex-row')}>
          <IconButton
            icon={Share}
            label={t('outputs.recordings.share', { name })}
            onPress={() => runTask(() => outputs.shareRecording(name))}
          />
          <IconButton
            icon={Trash}
            label={t('outputs.recordings.delete', { name })}
            onPress={() => openOverlay(confirmation)}
          />
        </View>
      }
    />
  );
}

function FreeSpace(): ReactElement | null {
  const { t } = useTranslation();
  const freeByteCount = useAppStore('outputs', (state) => state.freeByteCount);
  const timeLeft = useRecordingTimeLeft();
  if (freeByteCount === null) {
    return null;
  }
  const freeSpace = t('outputs.recordings.freeSpace', { size: formatByteCount(freeByteCount) });
  return (
    <Text
      classes={getFreeSpaceLevel(freeByteCount) === 'sufficient' ? 'text-muted' : 'text-warning'}
    >
      {timeLeft ? `${freeSpace} · ${timeLeft}` : freeSpace}
    </Text>
  );
}

/** The recordings of every show on this device, and the space that is left for more. */
export function RecordingList(): ReactElement {
  const { t } = useTranslation();
  const { tw, colors } = useTheme();
  const { outputs } = useRuntime().services;
  const { runTask, errorMessage } = useTask();
  const [isExpanded, setIsExpanded] = useState(false);
  const recordings = useAppStore('outputs', (state) => state.recordings);
  const openNames = useAppStore('outputs', (state) => state.openRecordingNames);
  const finishedRecordings = recordings?.filter(({ name }) => !openNames.includes(name)) ?? [];
  const isCollapsed = !isExpanded && finishedRecordings.length > COLLAPSED_ROW_COUNT;

  const reload = useCallback(
    () => runTask(() => outputs.loadRecordings().then(outputs.loadFreeByteCount)),
    [runTask, outputs],
  );
  useEffect(() => void reload(), [reload, openNames]);

  return (
    <Card role="group" aria-label={t('outputs.recordings.title')} classes="m-1.5 gap-1 p-3">
      <View style={tw('flex-row flex-wrap items-center justify-between gap-x-3 px-1 pb-1')}>
        <SectionLabel>{t('outputs.recordings.title')}</SectionLabel>
        <FreeSpace />
      </View>
      {errorMessage && (
        <Notice
          tone="danger"
          message={t('outputs.recordings.loadFailed')}
          action={<Button label={t('common.retry')} onPress={reload} classes="bg-transparent" />}
        />
      )}
      {recordings === null && !errorMessage && (
        <ActivityIndicator
          aria-label={t('outputs.recordings.loading')}
          color={colors.muted}
          style={tw('h-13')}
        />
      )}
      {openNames.map((name) => (
        <ListRow
          key={name}
          icon={FilePlay}
          title={name}
          subtitle={t('outputs.recordings.inProgress')}
          accessory={<StatusPill tone="onAir" label={t('outputs.summary.recording')} />}
        />
      ))}
      {finishedRecordings
        .slice(0, isCollapsed ? COLLAPSED_ROW_COUNT : undefined)
        .map((recording) => (
          <RecordingRow key={recording.name} recording={recording} />
        ))}
      {isCollapsed && (
        <Button
          label={t('outputs.recordings.showAll', { recordingCount: finishedRecordings.length })}
          onPress={() => setIsExpanded(true)}
        />
      )}
      {recordings?.length === 0 && openNames.length === 0 && (
        <ListRow
          icon={FilePlay}
          title={t('outputs.recordings.empty')}
          subtitle={t('outputs.recordings.emptyHint')}
        />
      )}
    </Card>
  );
}
