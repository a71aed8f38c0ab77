import type { ReactElement } from 'react';
import { NameSheet } from '../../components/overlay/NameSheet';
import { useOpenOverlay } from '../../components/overlay/overlay-context';
import type { NdiMode } from '../../domain/engine/ndi-protocol';
import { isStreamOutput, type Output } from '../../domain/output/output-schema';
import { getStreamHost } from '../../domain/output/stream-address';
import { useRuntime, useShow } from '../../hooks/use-runtime';
import { useToastOnError } from '../../hooks/use-task';
import { i18n } from '../../i18n';
import { readStreamAddress } from '../../services/output/stream-secrets';
import { NdiOutputSheet } from './NdiOutputSheet';
import { RecorderSheet } from './RecorderSheet';
import { StreamSheet } from './StreamSheet';

/** Returns the line below an output's name. */
export function describeDestination(output: Output, ndiMode: NdiMode): string {
  if (isStreamOutput(output)) {
    return getStreamHost(output.url) || i18n.t('outputs.noAddress');
  }
  if (output.kind === 'record') {
    return i18n.t('outputs.deviceFile');
  }
  return i18n.t(
    output.kind === 'hdmi' ? 'outputs.externalDisplay' : `ndi.output.destinations.${ndiMode}`,
  );
}

/** Returns a function that opens the form of a saved or new output. */
export function useOpenEditor(): (output: Output) => Promise<void> {
  const { platform, services } = useRuntime();
  const openOverlay = useOpenOverlay();
  const runTask = useToastOnError();
  const documentId = useShow(({ id }) => id);

  async function createEditor(output: Output): Promise<ReactElement> {
    if (isStreamOutput(output)) {
      const address = await readStreamAddress(platform.secureStorage, documentId, output);
      return <StreamSheet output={output} savedAddress={address} />;
    }
    if (output.kind === 'record') {
      return <RecorderSheet output={output} />;
    }
    if (output.kind === 'ndi') {
      return <NdiOutputSheet output={output} />;
    }
    return (
      <NameSheet
        title={i18n.t(`outputs.kinds.${output.kind}`)}
        submitLabel={i18n.t('common.save')}
        initialName={output.name}
        onSubmit={(name) => services.outputs.saveOutput({ ...output, name })}
      />
    );
  }

  return (output) => runTask(async () => openOverlay(await createEditor(output)));
}
