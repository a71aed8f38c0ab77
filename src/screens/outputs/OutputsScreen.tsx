import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { CardGrid } from '../../components/CardGrid';
import { useOpenOverlay } from '../../components/overlay/overlay-context';
import { ShowPage } from '../../components/show/ShowPage';
import { createUniqueName } from '../../domain/document/fields';
import { createRtmpOutput } from '../../domain/output/output-schema';
import { useShow } from '../../hooks/use-runtime';
import { useTheme } from '../../theme/theme';
import { OutputCard } from './OutputCard';
import { StreamSheet } from './StreamSheet';

export function OutputsScreen(): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const openOverlay = useOpenOverlay();
  const outputs = useShow((document) => document.outputs);

  function addStream(): void {
    openOverlay(
      <StreamSheet
        output={createRtmpOutput(createUniqueName(t('outputs.kinds.rtmp'), outputs))}
        savedKey=""
      />,
    );
  }

  return (
    <ShowPage title={t('outputs.title')}>
      <View style={tw('flex-row justify-end px-3 py-1.5')}>
        <Button variant="primary" icon={Plus} label={t('outputs.addStream')} onPress={addStream} />
      </View>
      <CardGrid
        items={outputs}
        minCardWidth={360}
        gap={12}
        contentContainerStyle={tw('px-1.5 pb-1.5')}
        renderCard={(output) => <OutputCard output={output} />}
      />
    </ShowPage>
  );
}
