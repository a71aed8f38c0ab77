import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Tally } from '../../domain/switcher/tally';
import { useTheme } from '../../theme/theme';
import { Text } from '../Text';

const TALLY_CLASSES = {
  program: { container: 'bg-program-fill', text: 'text-on-fill' },
  preview: { container: 'bg-preview', text: 'text-on-key' },
};

/** The tally as text in a picture's corner, for operators who cannot tell red from green. */
export function TallyMark({ tally }: { tally: Tally }): ReactElement | null {
  const { t } = useTranslation();
  const { tw } = useTheme();
  if (tally === 'idle') {
    return null;
  }
  const { container, text } = TALLY_CLASSES[tally];
  return (
    <View
      style={tw('absolute left-0 top-0 rounded-br-badge pb-0.5 pl-1.5 pr-1 pt-[3px]', container)}
    >
      <Text font="bold" allowFontScaling={false} classes={['text-[10px] leading-3', text]}>
        {t(`switcher.tallyMark.${tally}`)}
      </Text>
    </View>
  );
}
