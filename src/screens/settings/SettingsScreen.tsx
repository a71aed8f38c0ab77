import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { HomePage, useHomeContentStyle } from '../../components/HomePage';
import { ShowPage } from '../../components/show/ShowPage';
import { SettingsTabs } from './SettingsTabs';

const SHOW_BOTTOM_PADDING = 24;

export function HomeSettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const { paddingBottom } = useHomeContentStyle();
  return (
    <HomePage title={t('settings.title')} icon={Settings}>
      <SettingsTabs bottomPadding={Number(paddingBottom)} />
    </HomePage>
  );
}

export function ShowSettingsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <ShowPage title={t('settings.title')}>
      <SettingsTabs bottomPadding={SHOW_BOTTOM_PADDING} />
    </ShowPage>
  );
}
