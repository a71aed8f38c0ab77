import AppWindow from 'lucide-react-native/icons/app-window';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { LiveButton } from '../../../components/LiveButton';
import { Text } from '../../../components/Text';
import { useTally } from '../../../hooks/use-composition';
import { useAppStore, useRuntime } from '../../../hooks/use-runtime';
import { useShowNavigation } from '../../../navigation/routes';
import { stepSelectedMedia, type WebPage } from '../../../services/source/page-control';
import { useTheme } from '../../../theme/theme';
import { PanelHeader } from '../panels/PanelHeader';
import { PanelMessage } from '../panels/PanelMessage';

const STEPS = {
  previous: { offset: -1, icon: ChevronLeft, classes: 'flex-2' },
  next: { offset: 1, icon: ChevronRight, classes: 'flex-3' },
} as const;

interface StepButtonProps {
  direction: keyof typeof STEPS;
  isOnAir: boolean;
}

function StepButton({ direction, isOnAir }: StepButtonProps): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { offset, icon, classes } = STEPS[direction];
  const color = isOnAir ? 'on-fill' : 'text';
  return (
    <LiveButton
      label={t(`switcher.media.${direction}Slide`)}
      onTouchDown={() => stepSelectedMedia(runtime, offset)}
      classes={[
        'min-h-11 items-center justify-center rounded-control',
        isOnAir ? 'bg-program-fill' : 'bg-control',
        classes,
      ]}
    >
      <Icon icon={icon} color={color} size={32} />
      <Text font="semibold" classes={`text-base text-${color}`}>
        {t(`graphics.web.${direction}`)}
      </Text>
    </LiveButton>
  );
}

/** The Media panel for a web page. Its step buttons are red while viewers see the page. */
export function PageControls({ page }: { page: WebPage }): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const navigation = useShowNavigation();
  const status = useAppStore('webPages', ({ statuses }) => statuses[page.id] ?? 'loading');
  const isOnAir = useTally(page.id) === 'program';
  return (
    <View style={tw('flex-1 gap-1.5')}>
      <PanelHeader title={page.name} />
      {status === 'loaded' ? (
        <View style={tw('flex-1 flex-row gap-1.5')}>
          <StepButton direction="previous" isOnAir={isOnAir} />
          <StepButton direction="next" isOnAir={isOnAir} />
        </View>
      ) : (
        <PanelMessage message={t(`graphics.web.status.${status}`)} />
      )}
      <Button
        variant="outline"
        icon={AppWindow}
        label={t('graphics.web.control')}
        onPress={() => navigation.navigate('WebPage', { sourceId: page.id })}
      />
    </View>
  );
}
