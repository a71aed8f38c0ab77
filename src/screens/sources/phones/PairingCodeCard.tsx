import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { CONSOLE_FONT_SCALE, Text } from '../../../components/Text';
import { formatPairingLink } from '../../../domain/camera/pairing-link';
import { useRuntime } from '../../../hooks/use-runtime';
import { useScreenClass } from '../../../hooks/use-screen-class';
import { useTheme } from '../../../theme/theme';
import { usePairingCode } from './use-pairing-code';

/** Scanners need a light margin around the modules. */
const QUIET_ZONE_FRACTION = 0.085;

/** The QR code and its six digits, or the reason why there are none. */
export function PairingCodeCard(): ReactElement {
  const { t } = useTranslation();
  const { tw, colors } = useTheme();
  const { isPhone } = useScreenClass();
  const { apiUrl } = useRuntime().platform;
  const { code, errorMessage, renewCode } = usePairingCode();
  const side = isPhone ? 148 : 248;

  return (
    <View
      style={tw(
        'items-center gap-4 rounded-card bg-inset',
        isPhone ? 'flex-row p-3' : 'grow justify-center p-5',
      )}
    >
      <View
        style={[
          tw('items-center justify-center rounded-control', code ? 'bg-on-fill' : 'bg-control'),
          { width: side, height: side },
        ]}
      >
        {code && (
          <View role="img" aria-label={t('phones.pairing.qrCode')}>
            <QRCode
              value={formatPairingLink({ code, serverUrl: apiUrl })}
              size={Math.round(side * (1 - 2 * QUIET_ZONE_FRACTION))}
              color={colors.video}
              backgroundColor={colors['on-fill']}
            />
          </View>
        )}
        {errorMessage && <Icon icon={CloudOff} color="warning" size={36} />}
        {!code && !errorMessage && (
          <ActivityIndicator aria-label={t('phones.pairing.loading')} color={colors.accent} />
        )}
      </View>
      <View style={tw('gap-2', isPhone ? 'flex-1' : 'self-stretch')}>
        {errorMessage ? (
          <>
            <Text role="alert" classes={!isPhone && 'text-center'}>
              {errorMessage}
            </Text>
            <Button label={t('common.retry')} onPress={renewCode} />
          </>
        ) : (
          <>
            <Text
              testID="pairing-code"
              font="mono"
              numberOfLines={1}
              maxFontSizeMultiplier={CONSOLE_FONT_SCALE}
              classes={[
                isPhone ? 'text-xl' : 'text-center text-[44px] leading-[52px]',
                !code && 'text-muted',
              ]}
            >
              {code ? `${code.slice(0, 3)} ${code.slice(3)}` : '··· ···'}
            </Text>
            <Text classes={['text-muted', !isPhone && 'text-center']}>
              {t('phones.pairing.instructions')}
            </Text>
          </>
        )}
      </View>
    </View>
  );
}
