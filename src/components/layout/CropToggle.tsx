import Crop from 'lucide-react-native/icons/crop';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppStore, useRuntime } from '../../hooks/use-runtime';
import { Button, IconButton } from '../Button';

/** Switches a drag on a layer between moving and cropping. */
export function CropToggle({ hasLabel = false }: { hasLabel?: boolean }): ReactElement {
  const { t } = useTranslation();
  const { stores } = useRuntime();
  const isCropping = useAppStore('dragMode', ({ dragMode }) => dragMode === 'crop');
  const ToggleButton = hasLabel ? Button : IconButton;
  return (
    <ToggleButton
      role="switch"
      aria-checked={isCropping}
      icon={Crop}
      label={t('layouts.crop')}
      variant={isCropping ? 'selected' : 'secondary'}
      classes={!isCropping && 'border border-transparent'}
      onPress={() => stores.dragMode.setState({ dragMode: isCropping ? 'move' : 'crop' })}
    />
  );
}
