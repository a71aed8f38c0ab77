import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ACTION_ICONS } from '../../../components/action-icons';
import { Button, IconButton } from '../../../components/Button';
import { useOpenOverlay } from '../../../components/overlay/overlay-context';
import { useAction } from '../../../hooks/use-action';
import { useTheme } from '../../../theme/theme';
import { MultiviewSheet } from '../multiview/MultiviewSheet';
import { FullScreenProgram } from './FullScreenProgram';

/** A tablet's buttons for the multiview, the guides and full-screen Program. */
export function MonitorTools({ hasLabels = false }: { hasLabels?: boolean }): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const openOverlay = useOpenOverlay();
  const safeAreas = useAction('toggleSafeAreas');
  const ToolButton = hasLabels ? Button : IconButton;
  const classes = hasLabels && 'flex-1 justify-start px-3';

  return (
    <View style={tw('justify-center', hasLabels && 'flex-1')}>
      <ToolButton
        variant="ghost"
        icon={LayoutGrid}
        label={t('switcher.multiview.title')}
        onPress={() => openOverlay(<MultiviewSheet />)}
        classes={classes}
      />
      <ToolButton
        variant={safeAreas.isActive ? 'selected' : 'ghost'}
        icon={ACTION_ICONS.toggleSafeAreas}
        label={safeAreas.label}
        aria-selected={safeAreas.isActive}
        onPress={safeAreas.run}
        classes={[classes, 'border-0']}
      />
      <ToolButton
        variant="ghost"
        icon={Maximize2}
        label={t('switcher.fullScreen')}
        onPress={() => openOverlay(<FullScreenProgram />)}
        classes={classes}
      />
    </View>
  );
}
