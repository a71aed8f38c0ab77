import Smartphone from 'lucide-react-native/icons/smartphone';
import Sparkles from 'lucide-react-native/icons/sparkles';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, IconButton } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { JoinNumber } from '../../../components/JoinNumber';
import { CONSOLE_FONT_SCALE, Text } from '../../../components/Text';
import { MaxFontScaleContext } from '../../../components/text-system';
import { Touchable } from '../../../components/Touchable';
import { VideoFrame } from '../../../components/video/VideoFrame';
import { getJoinNumber } from '../../../domain/camera/camera-identity';
import type { SessionCamera } from '../../../domain/camera/camera-session';
import { useTally } from '../../../hooks/use-composition';
import { useAppStore, useRuntime } from '../../../hooks/use-runtime';
import { useToastOnError } from '../../../hooks/use-task';
import { offerSubscription } from '../../../services/account/gate-checks';
import type { PhoneSource } from '../../../services/camera/phone-sources';
import { isPaired } from '../../../stores/camera-session-store';
import { useTheme } from '../../../theme/theme';
import { PhoneHealthLine } from './PhoneHealthLine';

const SLOT_CLASSES = 'min-h-17 flex-row items-center gap-3 rounded-card border p-2.5';

function SlotText({ name, children }: { name: string; children: ReactNode }): ReactElement {
  const { tw } = useTheme();
  return (
    <View style={tw('flex-1 gap-0.5')}>
      <Text font="semibold" numberOfLines={1} classes="text-base">
        {name}
      </Text>
      {children}
    </View>
  );
}

interface AcceptedSlotProps {
  source: PhoneSource;
  /** Offered once the phone has left the session. */
  onReplace?(): void;
}

export function AcceptedSlot({ source, onReplace }: AcceptedSlotProps): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const hasLeft = useAppStore('cameraSession', (state) => !isPaired(state, source.cameraDeviceId));
  return (
    <View style={tw(SLOT_CLASSES, 'border-border')}>
      <VideoFrame feed={source.id} tally={useTally(source.id)} classes="w-20" />
      <SlotText name={source.name}>
        <PhoneHealthLine source={source} />
      </SlotText>
      {hasLeft && onReplace && (
        <Button
          label={t('phones.pairing.replace')}
          aria-label={t('phones.pairing.replacePhone', { name: source.name })}
          onPress={onReplace}
        />
      )}
    </View>
  );
}

interface WaitingSlotProps {
  camera: SessionCamera;
  /** A failure is shown as a toast. */
  onAccept(cameraId: string): void;
}

export function WaitingSlot({
  camera: { cameraId, name },
  onAccept,
}: WaitingSlotProps): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { phones } = useRuntime().services;
  const runTask = useToastOnError();
  return (
    <MaxFontScaleContext value={CONSOLE_FONT_SCALE}>
      <View style={tw(SLOT_CLASSES, 'border-accent bg-accent-soft')}>
        <JoinNumber joinNumber={getJoinNumber(cameraId)} />
        <SlotText name={name}>
          <Text role="status" numberOfLines={1} classes="text-video-muted">
            {t('phones.pairing.wantsToJoin')}
          </Text>
        </SlotText>
        <IconButton
          icon={X}
          label={t('phones.pairing.declinePhone', { name })}
          onPress={() => phones.disconnectPhone(cameraId)}
          classes="-mx-1.5"
        />
        <Button
          variant="primary"
          label={t('phones.pairing.accept')}
          aria-label={t('phones.pairing.acceptPhone', { name })}
          onPress={() => runTask(() => onAccept(cameraId))}
        />
      </View>
    </MaxFontScaleContext>
  );
}

export function FreeSlot({ needsPro = false }: { needsPro?: boolean }): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { stores } = useRuntime();
  const classes = [SLOT_CLASSES, 'border-dashed border-border'];
  const content = (
    <>
      <View style={tw('w-11 items-center')}>
        <Icon icon={needsPro ? Sparkles : Smartphone} color={needsPro ? 'accent' : 'muted'} />
      </View>
      <Text font="medium" classes={['flex-1', needsPro ? 'text-accent' : 'text-muted']}>
        {t(needsPro ? 'phones.pairing.proSlot' : 'phones.pairing.freeSlot')}
      </Text>
    </>
  );
  return needsPro ? (
    <Touchable onPress={() => offerSubscription(stores, 'inputs')} classes={classes}>
      {content}
    </Touchable>
  ) : (
    <View style={tw(classes)}>{content}</View>
  );
}
