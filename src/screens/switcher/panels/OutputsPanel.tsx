import Settings2 from 'lucide-react-native/icons/settings-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Button } from '../../../components/Button';
import { OutputRow } from '../../../components/outputs/OutputRow';
import { Text } from '../../../components/Text';
import { useShow } from '../../../hooks/use-runtime';
import { useShowNavigation } from '../../../navigation/routes';
import { useTheme } from '../../../theme/theme';

export function OutputsPanel(): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const navigation = useShowNavigation();
  const outputs = useShow((document) => document.outputs);
  return (
    <ScrollView style={tw('-mt-1.5')} contentContainerStyle={tw('grow')}>
      {outputs.map((output) => (
        <OutputRow key={output.id} output={output} />
      ))}
      {outputs.length === 0 && (
        <Text classes="m-auto p-3 text-center text-muted">{t('outputs.emptyMessage')}</Text>
      )}
      <Button
        icon={Settings2}
        label={t('outputs.manage')}
        onPress={() => navigation.navigate('Outputs')}
        classes="mt-auto"
      />
    </ScrollView>
  );
}
