import { useIsFocused } from '@react-navigation/native';
import Globe from 'lucide-react-native/icons/globe';
import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, useWindowDimensions, View } from 'react-native';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { useOpenOverlay } from '../../components/overlay/overlay-context';
import { Text } from '../../components/Text';
import { VideoFrame } from '../../components/video/VideoFrame';
import type { SourceOfKind } from '../../domain/source/source-schema';
import { getSiteName } from '../../domain/source/web-address';
import { useTally } from '../../hooks/use-composition';
import { useAppStore, useRuntime } from '../../hooks/use-runtime';
import { useTheme } from '../../theme/theme';
import { WebSourceSheet } from '../sources/web/WebSourceSheet';

/** At the sides. The page keeps its shape, so it is less above and below, yet clears the tally. */
const BORDER_INSET = 10;

interface PageStageProps {
  source: SourceOfKind<'web'>;
  width: number;
}

/** Marks where `HostedWebPage` shows the page. Until it has loaded, the state is shown instead. */
export function PageStage({ source, width }: PageStageProps): ReactElement {
  const { t } = useTranslation();
  const { tw, colors } = useTheme();
  const { webPages } = useRuntime().stores;
  const openOverlay = useOpenOverlay();
  const isFocused = useIsFocused();
  const windowSize = useWindowDimensions();
  const status = useAppStore('webPages', ({ statuses }) => statuses[source.id] ?? 'loading');
  const tally = useTally(source.id);
  const stageRef = useRef<View>(null);

  useEffect(() => {
    let isCurrent = isFocused;
    // `pageX` and `pageY` are relative to the root view, as the hosted page's position is.
    stageRef.current?.measure((_x, _y, _width, height, pageX, pageY) => {
      const pageWidth = width - 2 * BORDER_INSET;
      const frame = { x: pageX + BORDER_INSET, y: pageY + (height * BORDER_INSET) / width };
      if (isCurrent) {
        webPages.setState({ visibleFrame: { sourceId: source.id, width: pageWidth, ...frame } });
      }
    });
    return () => {
      isCurrent = false;
      webPages.setState({ visibleFrame: null });
    };
  }, [webPages, source.id, width, windowSize, isFocused]);

  return (
    <View ref={stageRef} collapsable={false} style={{ width }}>
      <VideoFrame feed={source.id} tally={tally}>
        {status !== 'loaded' && (
          <View style={tw('absolute inset-0 items-center justify-center gap-3 bg-video px-6')}>
            {status === 'loading' ? (
              <ActivityIndicator color={colors.muted} />
            ) : (
              <Icon icon={Globe} color="warning" size={28} />
            )}
            <Text role="alert" classes="max-w-80 text-center text-base text-video-muted">
              {t(`graphics.web.${status}Message`, { host: getSiteName(source.url) })}
            </Text>
            {status === 'failed' && (
              <Button
                label={t('graphics.web.changeAddress')}
                onPress={() => openOverlay(<WebSourceSheet source={source} />)}
              />
            )}
          </View>
        )}
      </VideoFrame>
    </View>
  );
}
