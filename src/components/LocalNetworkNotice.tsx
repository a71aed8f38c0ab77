import type { ClassValue } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppStore } from '../hooks/use-runtime';
import { Notice } from './Notice';
import { OpenSettingsButton } from './OpenSettingsButton';
import { CONSOLE_FONT_SCALE } from './Text';
import { MaxFontScaleContext } from './text-system';

interface LocalNetworkNoticeProps {
  classes?: ClassValue;
}

/** Appears once `services.localNetwork.requestAccess()` has been refused. */
export function LocalNetworkNotice({ classes }: LocalNetworkNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const isDenied = useAppStore('localNetwork', (state) => state.isDenied);
  if (!isDenied) {
    return null;
  }
  return (
    <MaxFontScaleContext value={CONSOLE_FONT_SCALE}>
      <Notice
        tone="warning"
        message={t('phones.localNetworkDenied')}
        action={<OpenSettingsButton variant="link" classes="-mr-3" />}
        classes={classes}
      />
    </MaxFontScaleContext>
  );
}
