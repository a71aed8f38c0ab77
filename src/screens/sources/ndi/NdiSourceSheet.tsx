import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { Button } from '../../../components/Button';
import { NdiAttribution } from '../../../components/NdiAttribution';
import { useOverlayControls } from '../../../components/overlay/overlay-context';
import { Sheet } from '../../../components/overlay/Sheet';
import { SectionLabel, Text } from '../../../components/Text';
import { MAX_INPUT_COUNT_PER_KIND } from '../../../domain/entitlement/gates';
import { isNdiSource, type NdiSource } from '../../../domain/ndi/ndi-source';
import { useAppStore, useRuntime, useShow } from '../../../hooks/use-runtime';
import { useToastOnError } from '../../../hooks/use-task';
import { useTheme } from '../../../theme/theme';
import { DiscoveryMessage } from './DiscoveryMessage';
import { ModeField } from './ModeField';
import { SenderList } from './SenderList';
import { useDiscovery } from './use-discovery';

function SenderListHeader(): ReactElement {
  const { t } = useTranslation();
  const { tw, colors } = useTheme();
  const count = useShow(({ sources }) => sources.filter(isNdiSource).length);
  return (
    <View style={tw('flex-row items-center gap-2')}>
      <SectionLabel>{t('ndi.senders')}</SectionLabel>
      <ActivityIndicator aria-hidden color={colors.muted} style={{ transform: [{ scale: 0.7 }] }} />
      <Text classes="flex-1 text-right text-muted">
        {t('phones.inputCounts.ndi', { count, limit: MAX_INPUT_COUNT_PER_KIND })}
      </Text>
    </View>
  );
}

/** Chooses a sender and its mode, for a new source or in place of the sender of `source`. */
export function NdiSourceSheet({ source }: { source?: NdiSource }): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { ndi } = useRuntime().services;
  const { closeOverlay } = useOverlayControls();
  const runTask = useToastOnError();
  const status = useDiscovery();
  const [chosenName, setChosenName] = useState(source?.ndiName);
  const [mode, setMode] = useState(source?.ndiMode ?? 'full');
  // A sender that leaves the network is no longer selected.
  const selectedName = useAppStore(
    'ndi',
    ({ senderNames }) => senderNames.find((name) => name === chosenName) ?? null,
  );
  const canDecode = useAppStore(
    'ndi',
    ({ capabilities }) => mode === 'full' || Boolean(capabilities?.canReceiveHx3),
  );
  const isSearching = status !== 'denied' && status !== 'unavailable';

  function submit(senderName: string): void {
    closeOverlay();
    void runTask(() =>
      source ? ndi.replaceSender(source.id, senderName, mode) : ndi.addSender(senderName, mode),
    );
  }

  const footer = (
    <>
      <Button size="large" label={t('common.cancel')} onPress={closeOverlay} classes="flex-1" />
      <Button
        size="large"
        variant="primary"
        label={t(source ? 'ndi.replace' : 'common.add')}
        accessibilityHint={selectedName === null ? t('ndi.chooseSender') : undefined}
        disabled={selectedName === null || !canDecode}
        onPress={() => selectedName !== null && submit(selectedName)}
        classes="flex-1"
      />
    </>
  );

  return (
    <Sheet
      title={source ? t('ndi.replaceTitle', { name: source.name }) : t('ndi.addTitle')}
      width="wide"
      footer={status === 'found' ? footer : undefined}
    >
      {source && <Text classes="text-muted">{t('ndi.replaceNote', { name: source.name })}</Text>}
      <View style={tw('gap-2')}>
        {isSearching && <SenderListHeader />}
        {status === 'found' ? (
          <SenderList
            selectedName={selectedName}
            currentName={source?.ndiName}
            onSelect={setChosenName}
          />
        ) : (
          <DiscoveryMessage status={status} />
        )}
      </View>
      {status === 'found' && <ModeField mode={mode} canDecode={canDecode} onChange={setMode} />}
      <NdiAttribution />
    </Sheet>
  );
}
