import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { IconButton } from '../../../components/Button';
import { Text } from '../../../components/Text';
import { useRuntime } from '../../../hooks/use-runtime';
import { useScreenClass } from '../../../hooks/use-screen-class';
import { useTheme } from '../../../theme/theme';

const STEP_KEYS = ['add', 'preview', 'take'] as const;

export function FirstRunGuide(): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { isPhone } = useScreenClass();
  const { preferences } = useRuntime().stores;
  return (
    <View style={tw('flex-1 rounded-control bg-accent-soft')}>
      <ScrollView
        contentContainerStyle={tw(
          'grow justify-center px-3',
          isPhone ? 'gap-1 py-1.5' : 'gap-2.5 py-3',
        )}
      >
        <Text role="heading" font="semibold" classes="pr-8 text-base">
          {t('switcher.guide.title')}
        </Text>
        {STEP_KEYS.map((key, index) => (
          <View key={key} style={tw('flex-row items-center gap-2.5')}>
            <View style={tw('h-5 w-5 items-center justify-center rounded-full bg-accent-fill')}>
              <Text font="semibold" allowFontScaling={false} classes="text-xs text-on-fill">
                {index + 1}
              </Text>
            </View>
            <Text classes="flex-1">{t(`switcher.guide.${key}`)}</Text>
          </View>
        ))}
      </ScrollView>
      <IconButton
        icon={X}
        label={t('common.dismiss')}
        onPress={() => preferences.setState({ isGuideDismissed: true })}
        classes="absolute right-0 top-0"
      />
    </View>
  );
}
