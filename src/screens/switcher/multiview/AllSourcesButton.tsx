import Grid2x2 from 'lucide-react-native/icons/grid-2x2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useOpenOverlay } from '../../../components/overlay/overlay-context';
import { Touchable } from '../../../components/Touchable';
import { ButtonContent, getButtonClasses, type ButtonShapeProps } from '../ButtonContent';
import { AllSourcesSheet } from './AllSourcesSheet';

export function AllSourcesButton({ isStacked }: ButtonShapeProps): ReactElement {
  const { t } = useTranslation();
  const openOverlay = useOpenOverlay();
  return (
    <Touchable
      aria-label={t('switcher.allSources')}
      onPress={() => openOverlay(<AllSourcesSheet />)}
      classes={getButtonClasses({ isStacked })}
    >
      <ButtonContent icon={Grid2x2} label={t('switcher.allSources')} isStacked={isStacked} />
    </Touchable>
  );
}
