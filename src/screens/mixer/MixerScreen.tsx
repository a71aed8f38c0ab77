import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ShowPage } from '../../components/show/ShowPage';
import { useScreenClass } from '../../hooks/use-screen-class';
import { PhoneMixer } from './PhoneMixer';
import { TabletMixer } from './TabletMixer';

export function MixerScreen(): ReactElement {
  const { t } = useTranslation();
  const { isPhone } = useScreenClass();
  return <ShowPage title={t('mixer.title')}>{isPhone ? <PhoneMixer /> : <TabletMixer />}</ShowPage>;
}
