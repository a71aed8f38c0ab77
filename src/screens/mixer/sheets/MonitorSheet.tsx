import Headphones from 'lucide-react-native/icons/headphones';
import Speaker from 'lucide-react-native/icons/speaker';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { ListRow } from '../../../components/ListRow';
import { Notice } from '../../../components/Notice';
import { Sheet } from '../../../components/overlay/Sheet';
import { StatusPill } from '../../../components/StatusPill';
import { SwitchRow } from '../../../components/SwitchRow';
import { useAppStore, useRuntime } from '../../../hooks/use-runtime';

export function MonitorSheet(): ReactElement {
  const { t } = useTranslation();
  const { mixer } = useRuntime().services;
  const { hasHeadphones, isSpeakerOn, soloIndices } = useAppStore('audio', (state) => state);
  return (
    <Sheet title={t('mixer.monitor.title')}>
      <ListRow
        icon={Headphones}
        title={t('mixer.monitor.headphones')}
        subtitle={t(hasHeadphones ? 'mixer.monitor.playing' : 'mixer.monitor.disconnected')}
        accessory={
          hasHeadphones && <StatusPill tone="success" label={t('mixer.monitor.connected')} />
        }
      />
      <SwitchRow
        icon={Speaker}
        title={t('mixer.monitor.speaker')}
        subtitle={t('mixer.monitor.speakerHint')}
        isOn={isSpeakerOn}
        onChange={mixer.setSpeakerOn}
      />
      {soloIndices.length > 0 && (
        <Notice
          tone="accent"
          message={t('mixer.monitor.soloCount', { count: soloIndices.length })}
          action={
            <Button
              variant="link"
              label={t('mixer.monitor.clearSolos')}
              onPress={mixer.clearSolos}
            />
          }
        />
      )}
    </Sheet>
  );
}
