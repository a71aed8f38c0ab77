import Disc from 'lucide-react-native/icons/disc';
import Pencil from 'lucide-react-native/icons/pencil';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, IconButton } from '../../components/Button';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Confirmation } from '../../components/overlay/Confirmation';
import { useOpenOverlay } from '../../components/overlay/overlay-context';
import { StatusPill, type PillTone } from '../../components/StatusPill';
import type { Output } from '../../domain/output/output-schema';
import { getStreamHost } from '../../domain/output/stream-address';
import { useAppStore, useRuntime, useShow } from '../../hooks/use-runtime';
import { useToastOnError } from '../../hooks/use-task';
import { readStreamKey } from '../../services/output/stream-keys';
import { getOutputStatus, isOutputActive, type OutputStatus } from '../../stores/output-store';
import { useTheme } from '../../theme/theme';
import { RecorderSheet } from './RecorderSheet';
import { StreamSheet } from './StreamSheet';

const STATE_TONES: Record<OutputStatus['state'], PillTone> = {
  idle: 'neutral',
  starting: 'accent',
  live: 'onAir',
  error: 'danger',
};

interface OutputCardProps {
  output: Output;
}

export function OutputCard({ output }: OutputCardProps): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { platform, services } = useRuntime();
  const openOverlay = useOpenOverlay();
  const runTask = useToastOnError();
  const documentId = useShow(({ id }) => id);
  const status = useAppStore('outputs', (state) => getOutputStatus(state, output.id));
  const isActive = isOutputActive(status);
  const { id, name } = output;

  async function openEditor(): Promise<void> {
    if (output.kind === 'record') {
      openOverlay(<RecorderSheet output={output} />);
    } else if ('url' in output) {
      openOverlay(
        <StreamSheet
          output={output}
          savedKey={await readStreamKey(platform.secureStorage, documentId, output)}
        />,
      );
    }
  }

  const stopConfirmation = (
    <Confirmation
      title={t('outputs.stopTitle', { name })}
      message={t('outputs.stopMessage')}
      confirmLabel={t('outputs.stop')}
      onConfirm={() => services.outputs.stopOutput(id)}
    />
  );
  const removeConfirmation = (
    <Confirmation
      title={t('outputs.removeTitle', { name })}
      message={t('outputs.removeMessage')}
      confirmLabel={t('common.delete')}
      onConfirm={() => services.outputs.removeOutput(id)}
    />
  );

  return (
    <Card role="group" aria-label={name} classes="gap-2 p-3">
      <ListRow
        icon={output.kind === 'record' ? Disc : RadioTower}
        title={name}
        subtitle={
          'url' in output
            ? getStreamHost(output.url) || t('outputs.noAddress')
            : t('common.program')
        }
        accessory={
          <StatusPill
            tone={STATE_TONES[status.state]}
            label={t(`outputs.states.${status.state}`)}
          />
        }
      />
      {status.state === 'error' && <Notice tone="danger" message={status.message} />}
      {status.state === 'idle' && status.validationMessage && (
        <Notice tone="danger" message={status.validationMessage} />
      )}
      <View style={tw('flex-row gap-2')}>
        {isActive ? (
          <Button
            label={t('outputs.stop')}
            aria-label={t('outputs.stopNamed', { name })}
            onPress={() => openOverlay(stopConfirmation)}
            classes="flex-1"
          />
        ) : (
          <>
            <Button
              variant="primary"
              label={t('outputs.start')}
              aria-label={t('outputs.startNamed', { name })}
              onPress={() => services.outputs.startOutput(id)}
              classes="flex-1"
            />
            <IconButton
              variant="secondary"
              icon={Pencil}
              label={t('common.edit')}
              onPress={() => runTask(openEditor)}
            />
            {output.kind !== 'record' && (
              <IconButton
                variant="secondary"
                icon={Trash}
                label={t('common.delete')}
                onPress={() => openOverlay(removeConfirmation)}
              />
            )}
          </>
        )}
      </View>
    </Card>
  );
}
