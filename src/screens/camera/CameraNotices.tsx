import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LocalNetworkNotice } from '../../components/LocalNetworkNotice';
import { Notice } from '../../components/Notice';
import { OpenSettingsButton } from '../../components/OpenSettingsButton';
import { useAppStore } from '../../hooks/use-runtime';
import { useScreenClass } from '../../hooks/use-screen-class';
import { useTheme } from '../../theme/theme';

/** Whatever keeps a full picture with sound from reaching the switcher. */
export function CameraNotices(): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { isLandscape } = useScreenClass();
  const isUnreachable = useAppStore('cameraMode', (state) => state.linkQuality === 'unreachable');
  const captureProblem = useAppStore('audio', (state) => state.captureProblem);
  const isLocalNetworkDenied = useAppStore('localNetwork', ({ isDenied }) => isDenied);
  return (
    <View style={tw('max-w-xl gap-2 self-center')}>
      <LocalNetworkNotice />
      {isUnreachable && !isLocalNetworkDenied && (
        <Notice tone="warning" message={t('camera.unreachable')} />
      )}
      {captureProblem && (
        <Notice
          tone="warning"
          message={t(`camera.captureProblems.${captureProblem}`)}
          action={
            captureProblem === 'denied' && <OpenSettingsButton variant="link" classes="-mr-3" />
          }
        />
      )}
      {!isLandscape && <Notice tone="accent" message={t('camera.rotateHint')} />}
    </View>
  );
}
