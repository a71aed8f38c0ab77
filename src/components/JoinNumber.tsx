import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTheme } from '../theme/theme';
import { Text } from './Text';

interface JoinNumberProps {
  joinNumber: number;
  isLarge?: boolean;
}

/** Looks the same on a waiting phone and beside its request on the switcher. */
export function JoinNumber({ joinNumber, isLarge = false }: JoinNumberProps): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  return (
    <View
      accessible
      role="img"
      aria-label={t('phones.joinNumber', { joinNumber })}
      style={tw(
        'items-center justify-center rounded-control bg-key',
        isLarge ? 'h-11 w-22' : 'h-11 w-11',
      )}
    >
      <Text
        font="mono"
        allowFontScaling={false}
        classes={['text-on-key', isLarge ? 'text-[32px] leading-10' : 'text-base']}
      >
        {joinNumber}
      </Text>
    </View>
  );
}
