import { useTranslation } from 'react-i18next';
import { useAppStore } from '../../hooks/use-runtime';

/** Returns the name under which this device asks to join. */
export function useCameraName(): string {
  const { t } = useTranslation();
  return useAppStore('preferences', ({ cameraName }) => cameraName) ?? t('sources.kinds.camera');
}
