import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Icon, IconBox, type IconComponent } from '../../components/Icon';
import { useOpenOverlay } from '../../components/overlay/overlay-context';
import { Sheet } from '../../components/overlay/Sheet';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import type { ShowDocument } from '../../domain/document/document-schema';
import { useAppStore, useRuntime } from '../../hooks/use-runtime';
import { getBackupStatus, type BackupStatus } from '../../stores/backup-store';
import type { ColorName } from '../../theme/colors';
import { useTheme } from '../../theme/theme';

const STATUS_ICONS: Record<BackupStatus, { icon: IconComponent; color: ColorName }> = {
  backedUp: { icon: CloudCheck, color: 'success' },
  uploading: { icon: CloudUpload, color: 'accent' },
  waiting: { icon: CloudOff, color: 'warning' },
  otherAccount: { icon: UserRound, color: 'muted' },
  payloadTooLarge: { icon: CloudAlert, color: 'danger' },
  documentLimitReached: { icon: CloudAlert, color: 'danger' },
  invalidRequest: { icon: CloudAlert, color: 'danger' },
};

interface BackupStatusProps {
  document: ShowDocument;
}

/** Returns null while nobody is signed in. */
function useBackupStatus(shownDocument: ShowDocument): BackupStatus | null {
  const email = useAppStore('account', ({ session }) => session?.email);
  const document = useAppStore('library', ({ documents }) => documents[shownDocument.id]);
  return useAppStore('backup', (state) =>
    email && document ? getBackupStatus(state, document, email) : null,
  );
}

function BackupStatusSheet({ document }: BackupStatusProps): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { backup } = useRuntime().services;
  const status = useBackupStatus(document);
  const isSyncing = useAppStore('backup', (state) => state.isSyncing);
  return (
    <Sheet title={document.name}>
      {status && (
        <View style={tw('flex-row gap-3')}>
          <IconBox {...STATUS_ICONS[status]} />
          <View style={tw('flex-1')}>
            <Text font="medium" classes="text-base">
              {t(`backup.status.${status}`)}
            </Text>
            <Text classes="text-muted">{t(`backup.details.${status}`)}</Text>
          </View>
        </View>
      )}
      <Text classes="text-muted">{t('backup.scope')}</Text>
      {status && status !== 'backedUp' && status !== 'otherAccount' && (
        <Button
          size="large"
          variant="primary"
          label={t('backup.synchronize')}
          isBusy={isSyncing}
          onPress={backup.synchronize}
        />
      )}
    </Sheet>
  );
}

/** A show's backup status as an icon, which opens an explanation. */
export function BackupStatusButton({ document }: BackupStatusProps): ReactElement | null {
  const { t } = useTranslation();
  const openOverlay = useOpenOverlay();
  const status = useBackupStatus(document);
  if (!status) {
    return null;
  }
  return (
    <Touchable
      aria-label={t('backup.statusOf', {
        name: document.name,
        status: t(`backup.status.${status}`),
      })}
      onPress={() => openOverlay(<BackupStatusSheet document={document} />)}
      classes="h-11 w-11 items-center justify-center"
    >
      <Icon {...STATUS_ICONS[status]} />
    </Touchable>
  );
}
