import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, View } from 'react-native';
import { Button } from '../../components/Button';
import { useRuntime } from '../../hooks/use-runtime';
import { useToastOnError } from '../../hooks/use-task';
import { useTheme } from '../../theme/theme';

/** The stores require these links wherever a subscription is offered. */
export function LegalLinks(): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { legalUrls } = useRuntime().platform;
  const runTask = useToastOnError();
  return (
    <View style={tw('-mb-2 flex-row flex-wrap justify-center')}>
      {(['terms', 'privacy'] as const).map((name) => (
        <Button
          key={name}
          role="link"
          variant="link"
          label={t(`subscription.links.${name}`)}
          onPress={() => runTask(() => Linking.openURL(legalUrls[name]))}
        />
      ))}
    </View>
  );
}
