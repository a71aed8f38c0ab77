import Cctv from 'lucide-react-native/icons/cctv';
import Gauge from 'lucide-react-native/icons/gauge';
import Monitor from 'lucide-react-native/icons/monitor';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/react/shallow';
import { Notice } from '../../components/Notice';
import { SegmentedControl } from '../../components/SegmentedControl';
import { SwitchRow } from '../../components/SwitchRow';
import { FRAME_RATES, RESOLUTIONS } from '../../domain/document/video-settings';
import { DEVICE_LIMITS, getShowVideoSettings } from '../../domain/entitlement/gates';
import { useAppStore, useRuntime } from '../../hooks/use-runtime';
import { changeVideoSettings } from '../../services/settings/change-video-settings';
import { hasActiveOutput } from '../../stores/output-store';
import { ChoiceRow } from './ChoiceRow';
import { SettingsGroup } from './SettingsGroup';

export function VideoTab(): ReactElement {
  const { t } = useTranslation();
  const { stores } = useRuntime();
  const account = useAppStore('account', (state) => state);
  const isOutputRunning = useAppStore('outputs', hasActiveOutput);
  const preferences = useAppStore('preferences', (state) => state);
  const showSettings = useAppStore(
    'document',
    useShallow(
      ({ document }) => document && { resolution: document.resolution, fps: document.fps },
    ),
  );
  const { resolution, fps } = getShowVideoSettings(
    showSettings ?? preferences.defaultVideoSettings,
    account,
  );
  const scope = showSettings ? 'show' : 'defaults';

  return (
    <>
      {isOutputRunning && <Notice tone="accent" message={t('settings.video.outputRunning')} />}
      <SettingsGroup
        title={t(`settings.video.${scope}.title`)}
        footnote={t(`settings.video.${scope}.footnote`)}
      >
        <ChoiceRow
          icon={Monitor}
          title={t('settings.video.resolution')}
          subtitle={t(`settings.video.resolutionHint.${account.entitlement}`)}
        >
          <SegmentedControl
            label={t('settings.video.resolution')}
            options={RESOLUTIONS.map((value) => ({ value, label: value }))}
            value={resolution}
            disabled={isOutputRunning}
            onChange={(value) => changeVideoSettings(stores, { resolution: value })}
          />
        </ChoiceRow>
        <ChoiceRow
          icon={Gauge}
          title={t('settings.video.frameRate')}
          subtitle={t('settings.video.frameRateHint', DEVICE_LIMITS[account.deviceClass])}
        >
          <SegmentedControl
            label={t('settings.video.frameRate')}
            options={FRAME_RATES.map((value) => ({ value, label: String(value) }))}
            value={fps}
            disabled={isOutputRunning}
            onChange={(value) => changeVideoSettings(stores, { fps: value })}
          />
        </ChoiceRow>
      </SettingsGroup>
      <SettingsGroup title={t('settings.video.network')}>
        <SwitchRow
          icon={Cctv}
          title={t('settings.video.ndiPreviewMode')}
          subtitle={t('settings.video.ndiPreviewModeHint')}
          isOn={preferences.isNdiPreviewModeOn}
          onChange={(isNdiPreviewModeOn) => stores.preferences.setState({ isNdiPreviewModeOn })}
        />
      </SettingsGroup>
    </>
  );
}
