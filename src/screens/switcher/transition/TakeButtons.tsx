import type { ClassValue } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LiveButton } from '../../../components/LiveButton';
import { Text } from '../../../components/Text';
import { useAction } from '../../../hooks/use-action';
import { useTheme } from '../../../theme/theme';

const BUTTON_CLASSES = 'flex-1 items-center justify-center rounded-[14px]';
const LABEL_CLASSES = 'text-[22px] leading-7 tracking-wide';

interface TakeButtonsProps {
  classes?: ClassValue;
}

export function TakeButtons({ classes }: TakeButtonsProps): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const cut = useAction('cut');
  const auto = useAction('auto');

  return (
    <View style={tw('flex-row gap-2', classes)}>
      <LiveButton
        label={t('switcher.cut')}
        onTouchDown={cut.run}
        classes={[BUTTON_CLASSES, 'bg-key']}
      >
        <Text font="bold" allowFontScaling={false} classes={[LABEL_CLASSES, 'text-on-key']}>
          {t('switcher.cut')}
        </Text>
      </LiveButton>
      <LiveButton
        label={t('switcher.auto')}
        aria-busy={auto.isActive}
        onTouchDown={auto.run}
        classes={[BUTTON_CLASSES, auto.isActive ? 'bg-program-fill' : 'bg-accent-fill']}
      >
        <Text font="bold" allowFontScaling={false} classes={[LABEL_CLASSES, 'text-on-fill']}>
          {t('switcher.auto')}
        </Text>
      </LiveButton>
    </View>
  );
}
