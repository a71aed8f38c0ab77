import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { Button } from '../../components/Button';
import { JoinNumber } from '../../components/JoinNumber';
import { useAppStore, useRuntime } from '../../hooks/use-runtime';
import type { CameraModeState } from '../../stores/camera-mode-store';
import { useTheme } from '../../theme/theme';
import { useCameraName } from './use-camera-name';
import { ViewfinderMessage } from './ViewfinderMessage';

interface PairingProgressProps {
  step: NonNullable<CameraModeState['pairingStep']>;
}

export function PairingProgress({ step }: PairingProgressProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { cameraMode } = useRuntime().services;
  const name = useCameraName();
  const joinNumber = useAppStore('cameraMode', (state) => state.joinNumber);
  return (
    <ViewfinderMessage
      symbol={
        joinNumber === null ? (
          <ActivityIndicator size="large" color={colors['on-fill']} />
        ) : (
          <JoinNumber isLarge joinNumber={joinNumber} />
        )
      }
      title={t(`camera.join.${step}`)}
      message={t(`camera.join.${step}Hint`, { name })}
    >
      <Button label={t('common.cancel')} onPress={cameraMode.leaveSession} classes="min-w-32" />
    </ViewfinderMessage>
  );
}
