import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { useBackupSummary } from '../../hooks/use-backup-summary';
import { useAppStore, useRuntime } from '../../hooks/use-runtime';
import { CardHeader } from './CardHeader';

export function BackupCard(): ReactElement {
  const { t } = useTranslation();
  const { backup } = useRuntime().services;
  const { label } = useBackupSummary();
  const isSyncing = useAppStore('backup', (state) => state.isSyncing);
  const isWaiting = useAppStore('backup', (state) => state.isWaiting);
  return (
    <Card classes="gap-4 p-5">
      <CardHeader
        icon={isWaiting ? CloudOff : CloudCheck}
        title={t('backup.title')}
        subtitle={label}
      />
      <Text classes="text-muted">{t('backup.scope')}</Text>
      <Button
        icon={RefreshCw}
        label={t('backup.synchronize')}
        isBusy={isSyncing}
        onPress={backup.synchronize}
      />
    </Card>
  );
}
