import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../../components/Icon';
import { useOpenOverlay } from '../../../components/overlay/overlay-context';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { AddSourceSheet } from '../../sources/AddSourceSheet';

export function FreeTile({ hasShortLabel }: { hasShortLabel: boolean }): ReactElement {
  const { t } = useTranslation();
  const openOverlay = useOpenOverlay();
  return (
    <Touchable
      aria-label={t('sources.add')}
      onPress={() => openOverlay(<AddSourceSheet />)}
      classes="flex-1 items-center justify-center gap-0.5 rounded-video border border-dashed border-muted border-opacity-40"
    >
      <Icon icon={Plus} color="muted" />
      <Text font="medium" numberOfLines={1} classes="text-xs text-muted">
        {t(hasShortLabel ? 'common.add' : 'sources.add')}
      </Text>
    </Touchable>
  );
}
