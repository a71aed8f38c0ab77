import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { createRtmpOutput } from '../../domain/output/output-schema';
import { useTheme } from '../../theme/theme';
import { useOpenEditor } from './output-editors';
import { StreamPresetTiles } from './StreamPresetTiles';

/** Follows the output cards until the show has a stream. */
export function FirstStreamCard(): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const openEditor = useOpenEditor();
  return (
    <View
      style={tw('grow justify-center gap-2 rounded-card border border-dashed border-border p-5')}
    >
      <Text role="heading" font="semibold" classes="text-center text-lg">
        {t('outputs.firstStream.title')}
      </Text>
      <Text classes="mb-3 text-center text-muted">{t('outputs.firstStream.message')}</Text>
      <StreamPresetTiles onSelect={openEditor} />
      <Button
        label={t('outputs.firstStream.custom')}
        onPress={() => openEditor(createRtmpOutput(t('outputs.kinds.rtmp')))}
      />
    </View>
  );
}
