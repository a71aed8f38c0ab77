import { useFocusEffect } from '@react-navigation/native';
import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '../../../components/Text';
import { useConsoleState } from '../../../hooks/use-action';
import { useMeasuredSize } from '../../../hooks/use-measured-size';
import { useRuntime } from '../../../hooks/use-runtime';
import { useScreenClass } from '../../../hooks/use-screen-class';
import { findSelectedClip } from '../../../services/source/clip-control';
import { findSelectedPage } from '../../../services/source/page-control';
import { useTheme } from '../../../theme/theme';
import { ActionButton } from '../ActionButton';
import { BusSelector } from '../panels/BusSelector';
import { PanelHeader } from '../panels/PanelHeader';
import { JogDial } from '../wheel/clip-target';
import { DialDiameterContext } from '../wheel/WheelDial';
import { ClipReadout } from './ClipReadout';
import { NoMedia } from './NoMedia';
import { PageControls } from './PageControls';
import { ScrubBar } from './ScrubBar';

const TRANSPORT_ACTION_IDS = [
  'goToStart',
  'stepBackward',
  'togglePlayback',
  'stepForward',
  'toggleLoop',
] as const;
const MAX_DIAL_WIDTH_FRACTION = 0.44;

/** A phone cannot show the control wheel beside the panel, so the panel has its own jog wheel. */
function PhoneClipControls({ clipId, name }: { clipId: string; name: string }): ReactElement {
  const { tw } = useTheme();
  const [size, onLayout] = useMeasuredSize();
  const diameter = Math.min(size.height, size.width * MAX_DIAL_WIDTH_FRACTION);
  return (
    <View onLayout={onLayout} style={tw('flex-1 flex-row items-center gap-3')}>
      <DialDiameterContext value={diameter}>
        <JogDial />
      </DialDiameterContext>
      <View style={tw('flex-1')}>
        <Text font="semibold" numberOfLines={1}>
          {name}
        </Text>
        <ScrubBar clipId={clipId} />
        <View style={tw('self-start')}>
          <BusSelector />
        </View>
      </View>
    </View>
  );
}

export function MediaPanel(): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { isPhone } = useScreenClass();
  const { selectChannel } = useRuntime().stores.selection.getState();
  const clip = useConsoleState(findSelectedClip);
  const page = useConsoleState(findSelectedPage);
  // Opening the panel takes the control wheel back from a mixer channel.
  useFocusEffect(useCallback(() => selectChannel(null), [selectChannel]));

  if (page) {
    return <PageControls page={page} />;
  }
  if (!clip) {
    return (
      <View style={tw('flex-1 gap-1.5')}>
        <PanelHeader title={t('switcher.media.noMediaTitle')} />
        <NoMedia />
      </View>
    );
  }
  return (
    <View key={clip.id} style={tw('flex-1 gap-1.5')}>
      {isPhone ? (
        <PhoneClipControls clipId={clip.id} name={clip.name} />
      ) : (
        <>
          <PanelHeader title={clip.name} />
          <ClipReadout clipId={clip.id} />
          <ScrubBar clipId={clip.id} />
        </>
      )}
      <View style={tw('flex-row gap-1.5', !isPhone && 'h-13')}>
        {TRANSPORT_ACTION_IDS.map((actionId) => (
          <ActionButton key={actionId} actionId={actionId} classes="flex-1" />
        ))}
      </View>
    </View>
  );
}
