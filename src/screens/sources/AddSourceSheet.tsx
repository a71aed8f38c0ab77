import Images from 'lucide-react-native/icons/images';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconBox, type IconComponent } from '../../components/Icon';
import { Notice } from '../../components/Notice';
import { useOpenOverlay, useOverlayControls } from '../../components/overlay/overlay-context';
import { Sheet } from '../../components/overlay/Sheet';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { SOURCE_ICONS } from '../../components/video/source-icons';
import { MAX_SOURCE_COUNT, type FileSource } from '../../domain/source/source-schema';
import { useRuntime, useShow } from '../../hooks/use-runtime';
import { useScreenClass } from '../../hooks/use-screen-class';
import { checkInputGate } from '../../services/account/gate-checks';
import { useTheme } from '../../theme/theme';
import { ColorSourceSheet } from './ColorSourceSheet';
import { NdiSourceSheet } from './ndi/NdiSourceSheet';
import { PairingSheet } from './phones/PairingSheet';
import { TitleSheet } from './title/TitleSheet';
import { useFileImport } from './use-file-import';
import { WebSourceSheet } from './web/WebSourceSheet';

interface SourceOption {
  title: string;
  hint: string;
  icon: IconComponent;
  onSelect(): void;
}

export function AddSourceSheet(): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { isPhone, isLandscape } = useScreenClass();
  const { services, stores } = useRuntime();
  const openOverlay = useOpenOverlay();
  const { closeOverlay } = useOverlayControls();
  const { pickAndImport, isBusy, notice } = useFileImport();
  const isFull = useShow(({ sources }) => sources.length >= MAX_SOURCE_COUNT);

  function addFile(kind: FileSource['kind'], origin: 'files' | 'photos'): void {
    pickAndImport([kind, origin], (file) => services.sources.addFileSource(kind, file));
  }

  function replaceSheet(sheet: ReactElement): void {
    closeOverlay();
    openOverlay(sheet);
  }

  const options: SourceOption[] = [
    {
      title: t('sources.kinds.camera'),
      hint: t('phones.addHint'),
      icon: SOURCE_ICONS.camera,
      onSelect: () => checkInputGate(stores, 'camera') && replaceSheet(<PairingSheet />),
    },
    {
      title: t('sources.kinds.ndi'),
      hint: t('ndi.addHint'),
      icon: SOURCE_ICONS.ndi,
      onSelect: () => checkInputGate(stores, 'ndi') && replaceSheet(<NdiSourceSheet />),
    },
    {
      title: t('sources.addOptions.media'),
      hint: t('sources.addOptions.mediaHint'),
      icon: SOURCE_ICONS.media,
      onSelect: () => addFile('media', 'files'),
    },
    {
      title: t('sources.addOptions.image'),
      hint: t('sources.addOptions.imageHint'),
      icon: SOURCE_ICONS.image,
      onSelect: () => addFile('image', 'files'),
    },
    {
      title: t('sources.addOptions.photo'),
      hint: t('sources.addOptions.photoHint'),
      icon: Images,
      onSelect: () => addFile('image', 'photos'),
    },
    {
      title: t('sources.kinds.title'),
      hint: t('graphics.title.addHint'),
      icon: SOURCE_ICONS.title,
      onSelect: () => replaceSheet(<TitleSheet />),
    },
    {
      title: t('sources.kinds.web'),
      hint: t('graphics.web.addHint'),
      icon: SOURCE_ICONS.web,
      onSelect: () => replaceSheet(<WebSourceSheet />),
    },
    {
      title: t('sources.kinds.color'),
      hint: t('sources.addOptions.colorHint'),
      icon: SOURCE_ICONS.color,
      onSelect: () => replaceSheet(<ColorSourceSheet />),
    },
  ];

  return (
    <Sheet title={t('sources.add')} width="wide">
      {isFull && (
        <Notice tone="warning" message={t('errors.sourceLimit', { limit: MAX_SOURCE_COUNT })} />
      )}
      {notice && <Notice {...notice} />}
      <View style={tw('-m-1 flex-row flex-wrap')}>
        {options.map(({ title, hint, icon, onSelect }) => (
          <View key={title} style={tw('p-1', isPhone && !isLandscape ? 'w-full' : 'w-1/2')}>
            <Touchable
              aria-label={title}
              accessibilityHint={hint}
              disabled={isBusy || isFull}
              onPress={onSelect}
              classes="grow flex-row items-center gap-3 rounded-card border border-border p-2.5"
            >
              <IconBox icon={icon} />
              <View style={tw('flex-1')}>
                <Text font="medium" classes="text-base">
                  {title}
                </Text>
                <Text classes="text-muted">{hint}</Text>
              </View>
            </Touchable>
          </View>
        ))}
      </View>
    </Sheet>
  );
}
