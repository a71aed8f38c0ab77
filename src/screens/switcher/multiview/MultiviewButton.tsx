import type { ClassValue } from 'clsx';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/Button';
import { useOpenOverlay } from '../../../components/overlay/overlay-context';
import { MultiviewSheet } from './MultiviewSheet';

export function MultiviewButton({ classes }: { classes?: ClassValue }): ReactElement {
  const { t } = useTranslation();
  const openOverlay = useOpenOverlay();
  return (
    <IconButton
      variant="secondary"
      icon={LayoutGrid}
      label={t('switcher.multiview.title')}
      onPress={() => openOverlay(<MultiviewSheet />)}
      classes={classes}
    />
  );
}
