import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { isFaultStatus } from '../../domain/output/output-status';
import { useAppStore, useRuntime, useShow } from '../../hooks/use-runtime';
import { canStartMoreOutputs } from '../../services/output/output-summary';
import { getOutputStatus, hasActiveOutput } from '../../stores/output-store';
import { Button } from '../Button';
import { useOverlayControls } from '../overlay/overlay-context';
import { Sheet } from '../overlay/Sheet';
import { HealthNotices } from './HealthNotices';
import { GoLiveButton, StopAllButton } from './OutputButtons';
import { OutputRow } from './OutputRow';

/** Every output at a glance, from the top bar of any screen in a show. */
export function OutputStatusSheet(): ReactElement {
  const { t } = useTranslation();
  const { stores, services } = useRuntime();
  const { closeOverlay } = useOverlayControls();
  const outputs = useShow((document) => document.outputs);
  const isRunning = useAppStore('outputs', hasActiveOutput);
  const canStartMore = useAppStore('outputs', (state) => canStartMoreOutputs(outputs, state));
  const hasFaults = useAppStore('outputs', (state) =>
    outputs.some(({ id }) => isFaultStatus(getOutputStatus(state, id))),
  );

  function dismissFaults(): void {
    outputs
      .filter(({ id }) => isFaultStatus(getOutputStatus(stores.outputs.getState(), id)))
      .forEach(({ id }) => services.outputs.stopOutput(id));
    closeOverlay();
  }

  return (
    <Sheet
      title={t('outputs.summary.sheetTitle')}
      footer={
        <>
          {isRunning && <StopAllButton size="large" classes="flex-1" />}
          {canStartMore && <GoLiveButton size="large" classes="flex-1" />}
        </>
      }
    >
      <HealthNotices />
      <View>
        {outputs.map((output) => (
          <OutputRow key={output.id} output={output} />
        ))}
      </View>
      {hasFaults && (
        <Button
          variant="outline"
          label={t('outputs.summary.clearErrors')}
          onPress={dismissFaults}
        />
      )}
    </Sheet>
  );
}
