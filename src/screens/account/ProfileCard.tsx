import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Confirmation } from '../../components/overlay/Confirmation';
import { useOpenOverlay } from '../../components/overlay/overlay-context';
import { useBackupSummary } from '../../hooks/use-backup-summary';
import { useRuntime } from '../../hooks/use-runtime';
import { useTheme } from '../../theme/theme';
import { CardHeader } from './CardHeader';

export function ProfileCard({ email }: { email: string }): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { services, stores } = useRuntime();
  const openOverlay = useOpenOverlay();
  const { pendingCount } = useBackupSummary();

  function confirmSignOut(): void {
    const warning = pendingCount > 0 ? t('account.signOut.pending', { count: pendingCount }) : '';
    openOverlay(
      <Confirmation
        title={t('account.signOut.title')}
        message={`${warning} ${t('account.signOut.message')}`.trim()}
        confirmLabel={t('account.signOut.action')}
        isDestructive={false}
        onConfirm={services.account.signOut}
      />,
    );
  }

  function confirmDeletion(): void {
    openOverlay(
      <Confirmation
        title={t('account.delete.title')}
        message={t('account.delete.message', { email })}
        confirmLabel={t('common.delete')}
        onConfirm={async () => {
          await services.account.deleteAccount();
          const message = t('account.delete.done');
          stores.toasts.getState().showToast({ tone: 'success', message });
        }}
      />,
    );
  }

  return (
    <Card classes="gap-4 px-5 pb-4 pt-5">
      <CardHeader icon={UserRound} title={t('account.signedIn')} subtitle={email} />
      <View style={tw('border-t border-border pt-3')}>
        <ListRow icon={LogOut} title={t('account.signOut.action')} onPress={confirmSignOut} />
        <ListRow
          isDestructive
          icon={Trash}
          title={t('account.delete.action')}
          onPress={confirmDeletion}
        />
      </View>
    </Card>
  );
}
