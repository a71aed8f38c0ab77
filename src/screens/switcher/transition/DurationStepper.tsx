import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '../../../components/Button';
import { useOpenOverlay } from '../../../components/overlay/overlay-context';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { stepTransitionDuration } from '../../../domain/switcher/transition-settings';
import { useRuntime, useShow } from '../../../hooks/use-runtime';
import { useTheme } from '../../../theme/theme';
import { DurationSheet } from './DurationSheet';
import { WipeClipButton } from './WipeClipButton';

/** The duration, which a tap lets the operator type. A video wipe has its clip beside it. */
export function DurationStepper(): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const openOverlay = useOpenOverlay();
  const { editDocument } = useRuntime().stores.document.getState();
  const { type, durationMs } = useShow(({ transition }) => transition);
  const durationText = t('switcher.durationValue', { durationMs });

  const durationButton = (
    <Touchable
      aria-label={t('switcher.duration')}
      aria-valuetext={durationText}
      onPress={() => openOverlay(<DurationSheet />)}
      classes={[
        'h-11 items-center justify-center rounded-control bg-inset',
        type === 'videoWipe' ? 'w-28' : 'flex-1',
      ]}
    >
      <Text font="mono">{durationText}</Text>
    </Touchable>
  );

  if (type === 'videoWipe') {
    return (
      <View style={tw('flex-row gap-1.5')}>
        <WipeClipButton />
        {durationButton}
      </View>
    );
  }
  return (
    <View style={tw('flex-row gap-1.5')}>
      <IconButton
        variant="secondary"
        icon={Minus}
        label={t('switcher.shorten')}
        onPress={() => editDocument((draft) => stepTransitionDuration(draft, -1))}
      />
      {durationButton}
      <IconButton
        variant="secondary"
        icon={Plus}
        label={t('switcher.lengthen')}
        onPress={() => editDocument((draft) => stepTransitionDuration(draft, 1))}
      />
    </View>
  );
}
