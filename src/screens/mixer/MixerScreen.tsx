import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ShowPage } from '../../components/show/ShowPage';
import { CONSOLE_FONT_SCALE } from '../../components/Text';
import { MaxFontScaleContext } from '../../components/text-system';
import { useScreenClass } from '../../hooks/use-screen-class';
import { PhoneMixer } from './PhoneMixer';
import { TabletMixer } from './TabletMixer';

export function MixerScreen(): ReactElement {
  const { t } = useTranslation();
  const { isPhone } = useScreenClass();
  return (
    <ShowPage title={t('mixer.title')}>
      <MaxFontScaleContext value={CONSOLE_FONT_SCALE}>
        {isPhone ? <PhoneMixer /> : <TabletMixer />}
      </MaxFontScaleContext>
    </ShowPage>
  );
}
