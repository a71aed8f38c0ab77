import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StatusBar } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useAnnouncement } from '../hooks/use-announcement';
import { useKeepAwake } from '../hooks/use-keep-awake';
import { useAppStore, useRuntime } from '../hooks/use-runtime';
import { hasActiveOutput } from '../stores/output-store';
import { useTheme } from '../theme/theme';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { useShowLock } from './lock/use-show-lock';
import { useLeaveShow } from './show/use-leave-show';

export interface FailureScreenProps {
  /** Adds a way out of a show whose screen fails every time. Sheets must still work. */
  canLeaveShow?: boolean;
  onRecover(): void;
}

export function FailureScreen({ canLeaveShow, onRecover }: FailureScreenProps): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { stores } = useRuntime();
  const isShowOpen = useAppStore('document', ({ document }) => document !== null);
  const isOnAir = useAppStore('outputs', hasActiveOutput);
  const { isLocked, setLocked } = useShowLock();
  const leaveShow = useLeaveShow();
  const title = t('errors.screen.title');
  useAnnouncement(title);
  // The failed screen has released its hold, and iOS suspends the outputs of a sleeping device.
  useKeepAwake();

  useEffect(
    () =>
      stores.document.subscribe(({ document }, previous) => {
        if (previous.document && !document) {
          onRecover();
        }
      }),
    [stores, onRecover],
  );

  return (
    <SafeAreaView style={tw('absolute inset-0 z-10 bg-background')}>
      <StatusBar barStyle="light-content" />
      <ScrollView contentContainerStyle={tw('grow')}>
        <EmptyState
          icon={TriangleAlert}
          title={title}
          message={t(isOnAir ? 'errors.screen.onAirMessage' : 'errors.screen.message')}
        >
          <Button
            size="large"
            variant="primary"
            label={t('errors.screen.action')}
            onPress={onRecover}
          />
          {canLeaveShow && isShowOpen && (
            <Button
              size="large"
              label={t(isLocked ? 'lock.unlock' : 'show.leave')}
              onPress={isLocked ? () => setLocked(false) : leaveShow}
            />
          )}
        </EmptyState>
      </ScrollView>
    </SafeAreaView>
  );
}
