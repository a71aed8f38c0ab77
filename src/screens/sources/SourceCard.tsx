import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { useOpenOverlay } from '../../components/overlay/overlay-context';
import { StatusPill } from '../../components/StatusPill';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { SOURCE_ICONS } from '../../components/video/source-icons';
import { SourcePicture } from '../../components/video/SourcePicture';
import { useSourceCondition } from '../../components/video/use-source-condition';
import { VideoLabel } from '../../components/video/VideoLabel';
import type { Source } from '../../domain/source/source-schema';
import { useTally } from '../../hooks/use-composition';
import { useAppStore } from '../../hooks/use-runtime';
import { useShowNavigation } from '../../navigation/routes';
import { useTheme } from '../../theme/theme';
import { formatSourceInfo } from './format-source-info';
import { PhoneHealthLine } from './phones/PhoneHealthLine';
import { SourceMenu } from './SourceMenu';

interface SourceCardProps {
  source: Source;
}

export function SourceCard({ source }: SourceCardProps): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const openOverlay = useOpenOverlay();
  const navigation = useShowNavigation();
  const controlPage = (): void => navigation.replace('WebPage', { sourceId: source.id });
  const tally = useTally(source.id);
  const condition = useSourceCondition(source.id);
  const format = useAppStore('sources', ({ statuses }) => formatSourceInfo(statuses[source.id]));

  return (
    <Card classes="grow">
      <Touchable
        aria-label={t('common.moreFor', { name: source.name })}
        accessibilityHint={condition.label}
        onPress={() => openOverlay(<SourceMenu sourceId={source.id} onControlPage={controlPage} />)}
        classes="p-2"
      >
        <SourcePicture sourceId={source.id}>
          {tally !== 'idle' && <VideoLabel edge="top" tone={tally} label={t(`common.${tally}`)} />}
          {format && !condition.faultIcon && source.kind !== 'title' && (
            <VideoLabel font="mono" label={format} />
          )}
        </SourcePicture>
        <View style={tw('gap-1 px-2 pb-1 pt-2.5')}>
          <View style={tw('flex-row items-center gap-2')}>
            <Text font="semibold" numberOfLines={1} classes="flex-1 text-base">
              {source.name}
            </Text>
            <Icon icon={Ellipsis} color="muted" size={20} />
          </View>
          <View style={tw('flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1')}>
            {source.kind === 'camera' ? (
              <PhoneHealthLine source={source} />
            ) : (
              <View style={tw('flex-row items-center gap-1.5')}>
                <Icon icon={SOURCE_ICONS[source.kind]} color="muted" size={14} />
                <Text classes="text-muted">{t(`sources.kinds.${source.kind}`)}</Text>
              </View>
            )}
            <StatusPill tone={condition.tone} label={condition.label} />
          </View>
        </View>
      </Touchable>
    </Card>
  );
}
