import Film from 'lucide-react-native/icons/film';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { useOpenOverlay } from '../../../components/overlay/overlay-context';
import { SourcePickerSheet } from '../../../components/overlay/SourcePickerSheet';
import { CONSOLE_FONT_SCALE, Text } from '../../../components/Text';
import { useAppStore, useRuntime, useShow } from '../../../hooks/use-runtime';
import { isClip } from '../../../services/source/clip-control';
import { useTheme } from '../../../theme/theme';
import { AddSourceSheet } from '../../sources/AddSourceSheet';

/** The Media panel while the selected bus has no clip. */
export function NoClip(): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const openOverlay = useOpenOverlay();
  const { selectPreview } = useRuntime().stores.switcher.getState();
  const bus = useAppStore('selection', (state) => state.bus);
  const hasClips = useShow(({ sources }) => sources.some(isClip));

  const clipPicker = (
    <SourcePickerSheet
      title={t('switcher.media.chooseClip')}
      selectedId={null}
      isOffered={isClip}
      onSelect={selectPreview}
    />
  );
  return (
    <View style={tw('flex-1 items-center justify-center gap-3 rounded-control bg-inset px-4')}>
      <Text maxFontSizeMultiplier={CONSOLE_FONT_SCALE} classes="text-center text-muted">
        {t(hasClips ? `switcher.media.noClip.${bus}` : 'switcher.media.noClips')}
      </Text>
      <Button
        variant="outline"
        icon={hasClips ? Film : Plus}
        label={t(hasClips ? 'switcher.media.chooseClip' : 'switcher.media.addClip')}
        onPress={() => openOverlay(hasClips ? clipPicker : <AddSourceSheet />)}
      />
    </View>
  );
}
