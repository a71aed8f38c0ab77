import Layers from 'lucide-react-native/icons/layers';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { useOpenOverlay } from '../../../components/overlay/overlay-context';
import { Touchable } from '../../../components/Touchable';
import { useScreenClass } from '../../../hooks/use-screen-class';
import { useTheme } from '../../../theme/theme';
import { LayerSheet } from './LayerSheet';
import { LiveLayerOverlay } from './LiveLayerOverlay';
import { usePreviewLayout } from './use-preview-layout';

/** Overlays the Preview monitor, and adjusts the layers while Preview holds a layout. */
export function PreviewLayers(): ReactElement | null {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { isPhone, isLandscape } = useScreenClass();
  const openOverlay = useOpenOverlay();
  const layout = usePreviewLayout();

  if (!layout) {
    return null;
  }
  if (!isPhone && isLandscape) {
    return <LiveLayerOverlay key={layout.id} layout={layout} />;
  }
  return (
    <Touchable
      aria-label={t('layouts.adjustLayers')}
      onPress={() => openOverlay(<LayerSheet layoutId={layout.id} />)}
      classes="absolute inset-0 items-end p-1.5"
    >
      <View style={tw('rounded-badge bg-scrim p-1')}>
        <Icon icon={Layers} color="on-fill" size={14} />
      </View>
    </Touchable>
  );
}
