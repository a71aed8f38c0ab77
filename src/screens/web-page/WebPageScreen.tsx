import type { StackScreenProps } from '@react-navigation/stack';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, IconButton } from '../../components/Button';
import { ShowPage } from '../../components/show/ShowPage';
import { CONSOLE_FONT_SCALE, Text } from '../../components/Text';
import { MaxFontScaleContext } from '../../components/text-system';
import { BusMonitor } from '../../components/video/BusMonitor';
import { FRAME_ASPECT_RATIO } from '../../domain/document/video-settings';
import { findSource } from '../../domain/source/source-edits';
import { useTally } from '../../hooks/use-composition';
import { useMeasuredSize } from '../../hooks/use-measured-size';
import { useAppStore, useRuntime, useShow } from '../../hooks/use-runtime';
import { useScreenClass } from '../../hooks/use-screen-class';
import { useSuspendedShortcuts } from '../../hooks/use-suspended-shortcuts';
import type { ShowRoutes } from '../../navigation/routes';
import { useTheme } from '../../theme/theme';
import { PageStage } from './PageStage';

/** Lets the operator touch a web source's page and step through a presentation. */
export function WebPageScreen({ route }: StackScreenProps<ShowRoutes, 'WebPage'>): ReactElement {
  const { sourceId } = route.params;
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { isPhone, isLandscape } = useScreenClass();
  const { webPages } = useRuntime().stores;
  const source = useShow((document) => findSource(document, sourceId));
  const isLoaded = useAppStore('webPages', ({ statuses }) => statuses[sourceId] === 'loaded');
  const isOnAir = useTally(sourceId) === 'program';
  const [area, onLayout] = useMeasuredSize();
  useSuspendedShortcuts();
  const isLandscapePhone = isPhone && isLandscape;

  return (
    <ShowPage title={source?.name ?? t('sources.kinds.web')}>
      <View style={tw('flex-1 gap-3 px-3 pb-3', isLandscapePhone && 'flex-row')}>
        <View onLayout={onLayout} style={tw('flex-1 items-center justify-center')}>
          {source?.kind === 'web' && area.width > 0 && (
            <MaxFontScaleContext value={CONSOLE_FONT_SCALE}>
              <PageStage
                source={source}
                width={Math.min(area.width, area.height * FRAME_ASPECT_RATIO)}
              />
            </MaxFontScaleContext>
          )}
        </View>
        <View style={tw('gap-3', isLandscapePhone && 'w-64', !isPhone && 'flex-row')}>
          <BusMonitor bus="program" classes={!isLandscapePhone && 'w-60 self-center'} />
          <View style={tw('grow gap-2', !isPhone && 'flex-1')}>
            <View style={tw('flex-row items-center gap-2 pl-1')}>
              <View style={tw('flex-1')}>
                <Text font="medium" numberOfLines={1} classes={isOnAir && 'text-danger'}>
                  {t(isOnAir ? 'graphics.web.onAir' : 'graphics.web.offAir')}
                </Text>
                <Text numberOfLines={1} classes="text-muted">
                  {source?.kind === 'web' && source.url}
                </Text>
              </View>
              <IconButton
                icon={RotateCw}
                variant="secondary"
                label={t('graphics.web.reload')}
                onPress={() => webPages.getState().reloadPage(sourceId)}
              />
            </View>
            <View
              style={tw(
                'grow flex-row gap-2',
                !isLandscapePhone && (isPhone ? 'min-h-32' : 'min-h-20'),
              )}
            >
              <Button
                size="large"
                icon={ChevronLeft}
                label={t('graphics.web.previous')}
                disabled={!isLoaded}
                onPress={() => webPages.getState().pressKey(sourceId, 'ArrowLeft')}
                classes="flex-1 px-2"
              />
              <Button
                size="large"
                variant="primary"
                icon={ChevronRight}
                label={t('graphics.web.next')}
                disabled={!isLoaded}
                onPress={() => webPages.getState().pressKey(sourceId, 'ArrowRight')}
                classes="flex-1 px-2"
              />
            </View>
          </View>
        </View>
      </View>
    </ShowPage>
  );
}
