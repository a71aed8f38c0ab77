import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatVideoSettings } from '../../domain/document/video-settings';
import { getShowVideoSettings } from '../../domain/entitlement/gates';
import { useAppStore, useShow } from '../../hooks/use-runtime';
import { useScreenClass } from '../../hooks/use-screen-class';
import { useTheme } from '../../theme/theme';
import { Text } from '../Text';

interface ShowTitleProps {
  /** The screen's name. The Switcher has none and shows the show's. */
  title?: string;
}

export function ShowTitle({ title }: ShowTitleProps): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { isPhone } = useScreenClass();
  const showName = useShow(({ name }) => name);
  const allowance = useAppStore('account', (state) => state);
  const format = useShow((document) =>
    formatVideoSettings(getShowVideoSettings(document, allowance)),
  );
  const saveStatus = useAppStore('document', (state) => state.saveStatus);
  const hasSaveFailed = saveStatus === 'failed';

  return (
    <View style={tw(isPhone ? 'flex-1' : 'min-w-24 max-w-52 shrink')}>
      <Text role="heading" font="semibold" numberOfLines={1} classes="text-base">
        {title ?? showName}
      </Text>
      <Text numberOfLines={1} classes={['text-xs', hasSaveFailed ? 'text-danger' : 'text-muted']}>
        {title && !hasSaveFailed ? showName : `${format} · ${t(`show.saveStatus.${saveStatus}`)}`}
      </Text>
    </View>
  );
}
