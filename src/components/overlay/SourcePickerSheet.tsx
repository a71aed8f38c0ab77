import Check from 'lucide-react-native/icons/check';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BLACK_SOURCE_ID } from '../../domain/document/fields';
import type { Source } from '../../domain/source/source-schema';
import { useShow } from '../../hooks/use-runtime';
import { useTheme } from '../../theme/theme';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { PictureGrid } from '../video/PictureGrid';
import { VideoFrame } from '../video/VideoFrame';
import { VideoLabel } from '../video/VideoLabel';
import { useOverlayControls } from './overlay-context';
import { Sheet, type SheetProps } from './Sheet';

interface SourcePickerSheetProps extends Pick<SheetProps, 'title' | 'footer'> {
  selectedId: string | null;
  onSelect(sourceId: string): void;
  /** Limits the sources on offer. */
  isOffered?(source: Source): boolean;
  /** Offers the built-in black source under this name. */
  blackLabel?: string;
  /** Shown above the pictures. */
  children?: ReactNode;
}

/** Chooses one of the show's sources by its live picture, and closes. */
export function SourcePickerSheet({
  selectedId,
  onSelect,
  isOffered = () => true,
  blackLabel,
  children,
  ...props
}: SourcePickerSheetProps): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { closeOverlay } = useOverlayControls();
  const sources = useShow((document) => document.sources).filter(isOffered);
  const options = [...sources, ...(blackLabel ? [{ id: BLACK_SOURCE_ID, name: blackLabel }] : [])];

  return (
    <Sheet {...props} width="wide">
      {children}
      {sources.length === 0 && <Text classes="text-muted">{t('switcher.picker.empty')}</Text>}
      <PictureGrid>
        {options.map(({ id, name }) => (
          <Touchable
            key={id}
            role="radio"
            aria-label={name}
            aria-checked={id === selectedId}
            onPress={() => {
              closeOverlay();
              onSelect(id);
            }}
          >
            <VideoFrame feed={id}>
              <VideoLabel isCompact label={name} />
            </VideoFrame>
            {id === selectedId && (
              <View
                style={tw(
                  'absolute inset-0 items-end rounded-video border-[3px] border-accent p-1',
                )}
              >
                <View style={tw('rounded-full bg-accent-fill p-1')}>
                  <Icon icon={Check} color="on-fill" size={14} />
                </View>
              </View>
            )}
          </Touchable>
        ))}
      </PictureGrid>
    </Sheet>
  );
}
