import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { useMeasuredSize } from '../../hooks/use-measured-size';
import { useAppStore, useShow } from '../../hooks/use-runtime';
import { useScreenClass } from '../../hooks/use-screen-class';
import { summarizeOutputs } from '../../services/output/output-summary';
import type { OutputState } from '../../stores/output-store';
import { useTheme } from '../../theme/theme';
import { fitSummaryItems, GO_LIVE_WIDTH, MIN_REGULAR_WIDTH } from '../outputs/fit-summary-items';
import { GoLiveButton, StopAllButton } from '../outputs/OutputButtons';
import { OutputStatusSheet } from '../outputs/OutputStatusSheet';
import { AlertPill, BitratePill, PhasePill, RecordingPill } from '../outputs/SummaryPills';
import { useOpenOverlay } from '../overlay/overlay-context';
import { useFontScale } from '../text-system';

/**
 * The top bar's "Go live" button, or the outputs' status. It takes the width that the rest of the
 * bar leaves and shows the pills that fit; the status sheet has the rest.
 */
export function OutputSummary(): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { isPhone, isLandscape } = useScreenClass();
  const textScale = useFontScale();
  const [{ width }, onLayout] = useMeasuredSize();
  const openOverlay = useOpenOverlay();
  const outputs = useShow((document) => document.outputs);
  const isLocked = useShow(({ locked }) => locked);
  const summary = useAppStore(
    'outputs',
    useShallow((state: OutputState) => summarizeOutputs(outputs, state)),
  );
  const { phase, alert } = summary;
  // On an upright phone the title takes the spare width instead.
  const isFlexible = !isPhone || isLandscape;
  // A display or an NDI feed usually runs before the show starts, so "Go live" stays beside it.
  const isLocalOnly = phase === 'ndi' || phase === 'hdmi';
  const hasGoLive = phase === 'idle' || (isLocalOnly && summary.canStartMore);
  const availableWidth = isFlexible ? width / textScale - (hasGoLive ? GO_LIVE_WIDTH : 0) : 0;
  const isCompact = availableWidth < MIN_REGULAR_WIDTH;
  const compactTimeStyle = alert || hasGoLive ? 'none' : 'short';
  const items = fitSummaryItems(
    {
      action: !hasGoLive,
      alertLabel: alert !== null,
      recording: summary.isRecording,
      bitrate: summary.bitrateKbps > 0,
      actionLabel: !hasGoLive,
    },
    availableWidth,
  );
  const statusText = [
    phase !== 'idle' && t(`outputs.summary.${phase}`),
    alert && t(`outputs.summary.alerts.${alert}`),
  ]
    .filter(Boolean)
    .join(', ');

  return (
    <View
      onLayout={onLayout}
      style={tw(
        'flex-row items-center gap-1.5',
        isFlexible && 'min-w-28 flex-3',
        !isPhone && 'ml-2',
      )}
    >
      {hasGoLive && <GoLiveButton classes={!isFlexible && 'px-3'} />}
      {statusText !== '' && (
        // A `Touchable` would dim while the show is locked, and the status must stay readable.
        <Pressable
          role="button"
          aria-label={t('outputs.summary.label', { status: statusText })}
          disabled={isLocked}
          onPress={() => openOverlay(<OutputStatusSheet />)}
          style={({ pressed }) =>
            tw(
              'h-11 min-w-11 flex-row items-center justify-center gap-1.5',
              pressed && 'opacity-70',
            )
          }
        >
          {phase !== 'idle' && (
            <PhasePill
              {...summary}
              phase={phase}
              timeStyle={isCompact ? compactTimeStyle : 'long'}
            />
          )}
          {alert && <AlertPill alert={alert} hasLabel={items.includes('alertLabel')} />}
          {items.includes('bitrate') && <BitratePill {...summary} />}
          {items.includes('recording') && <RecordingPill hasLabel={phase !== 'recording'} />}
        </Pressable>
      )}
      {items.includes('actionLabel') && phase === 'error' && <GoLiveButton />}
      {items.includes('action') && phase !== 'error' && (
        // At the far end, where the pills that come and go do not move it.
        <StopAllButton isIconOnly={!items.includes('actionLabel')} classes="ml-auto" />
      )}
    </View>
  );
}
