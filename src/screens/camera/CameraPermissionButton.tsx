import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { OpenSettingsButton } from '../../components/OpenSettingsButton';
import type { PermissionState } from './use-permission';

/** Prompts while the system still allows it, and leads to Settings after that. */
export function CameraPermissionButton({
  status,
  requestPermission,
}: PermissionState): ReactElement {
  const { t } = useTranslation();
  return status === 'denied' ? (
    <OpenSettingsButton variant="primary" />
  ) : (
    <Button variant="primary" label={t('camera.join.allowCamera')} onPress={requestPermission} />
  );
}
