import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAppStore, useRuntime } from '../../hooks/use-runtime';
import { useTheme } from '../../theme/theme';
import { Button } from '../Button';
import { Card } from '../Card';
import { IconBox } from '../Icon';
import { Text } from '../Text';

/** After a crash, offers to reopen the show and restart the outputs that were running. */
export function ResumeShowNotice(): ReactElement | null {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { stores, services } = useRuntime();
  const interruptedShow = useAppStore('outputs', (state) => state.interruptedShow);
  const document = useAppStore('library', ({ documents }) =>
    interruptedShow ? documents[interruptedShow.documentId] : undefined,
  );
  if (!interruptedShow || !document) {
    return null;
  }
  const { outputIds } = interruptedShow;
  const names = document.outputs.filter(({ id }) => outputIds.includes(id)).map(({ name }) => name);

  return (
    <Card classes="flex-row flex-wrap items-center gap-x-4 gap-y-2 border-accent p-3">
      <View role="alert" style={tw('min-w-72 flex-1 flex-row items-center gap-3')}>
        <IconBox icon={RotateCcw} />
        <View style={tw('flex-1')}>
          <Text font="medium" classes="text-base">
            {t('outputs.resume.message', { name: document.name })}
          </Text>
          <Text classes="text-muted">
            {t('outputs.resume.outputs', { names: names.join(', ') })}
          </Text>
        </View>
      </View>
      <View style={tw('ml-auto flex-row gap-2')}>
        <Button
          label={t('common.dismiss')}
          onPress={() => stores.outputs.setState({ interruptedShow: null })}
        />
        <Button
          variant="primary"
          label={t('outputs.resume.action')}
          onPress={() => {
            services.show.openShow(document);
            void services.outputs.resumeOutputs(outputIds);
          }}
        />
      </View>
    </Card>
  );
}
