import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { CardGrid } from '../../components/CardGrid';
import { Notice } from '../../components/Notice';
import { useOpenOverlay } from '../../components/overlay/overlay-context';
import { ShowPage } from '../../components/show/ShowPage';
import { useFontScale } from '../../components/text-system';
import { getShowEntitlement } from '../../domain/entitlement/gates';
import { isStreamOutput } from '../../domain/output/output-schema';
import { useAppStore, useRuntime, useShow } from '../../hooks/use-runtime';
import { offerSubscription } from '../../services/account/gate-checks';
import { useTheme } from '../../theme/theme';
import { AddOutputSheet } from './AddOutputSheet';
import { FirstStreamCard } from './FirstStreamCard';
import { OutputCard } from './OutputCard';
import { OutputsHeadline } from './OutputsHeadline';
import { RecordingList } from './RecordingList';

const FIRST_STREAM_ITEM = { id: 'firstStream' } as const;

function WatermarkNotice(): ReactElement | null {
  const { t } = useTranslation();
  const { stores } = useRuntime();
  const isFree = useAppStore('account', getShowEntitlement) === 'free';
  return isFree ? (
    <Notice
      tone="accent"
      message={t('outputs.watermarkNotice')}
      classes="pr-0"
      action={
        <Button
          variant="selected"
          label={t('outputs.watermarkAction')}
          onPress={() => offerSubscription(stores, 'watermark')}
          classes="border-0"
        />
      }
    />
  ) : null;
}

export function OutputsScreen(): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const fontScale = useFontScale();
  const openOverlay = useOpenOverlay();
  const outputs = useShow((document) => document.outputs);

  return (
    <ShowPage title={t('outputs.title')}>
      <CardGrid
        items={outputs.some(isStreamOutput) ? outputs : [...outputs, FIRST_STREAM_ITEM]}
        minCardWidth={350 * fontScale}
        gap={12}
        contentContainerStyle={tw('px-1.5 pb-1.5')}
        renderCard={(item) => ('kind' in item ? <OutputCard output={item} /> : <FirstStreamCard />)}
        ListHeaderComponent={
          <View style={tw('gap-2 p-1.5')}>
            <View style={tw('flex-row items-center gap-2')}>
              <OutputsHeadline />
              <Button
                variant="outline"
                icon={Plus}
                label={t('outputs.add.title')}
                onPress={() => openOverlay(<AddOutputSheet />)}
              />
            </View>
            <WatermarkNotice />
          </View>
        }
        ListFooterComponent={<RecordingList />}
      />
    </ShowPage>
  );
}
