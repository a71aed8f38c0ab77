import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { NoticeButton } from '../../components/NoticeButton';
import {
  findCacheFault,
  MAX_OFFLINE_DURATION_MS,
  type CachedEntitlement,
} from '../../domain/entitlement/cached-entitlement';
import { useAppStore, useRuntime } from '../../hooks/use-runtime';
import { useTask } from '../../hooks/use-task';
import { i18n } from '../../i18n';

function describeCache(cache: CachedEntitlement | null): string {
  if (cache?.entitlement !== 'pro') {
    return i18n.t('account.plan.unchecked');
  }
  const fault = findCacheFault(cache, Date.now());
  const date = format(cache.verifiedAtMs + MAX_OFFLINE_DURATION_MS, 'd MMM, HH:mm');
  return fault ? i18n.t(`account.plan.${fault}`) : i18n.t('account.plan.offlineUntil', { date });
}

/** Says what becomes of the plan while the server cannot confirm it. */
export function EntitlementNotice(): ReactElement | null {
  const { t } = useTranslation();
  const { subscription } = useRuntime().services;
  const { runTask, isRunning } = useTask();
  const cache = useAppStore('account', (state) => state.cachedEntitlement);
  const hasRefreshFailed = useAppStore('account', (state) => state.hasRefreshFailed);
  if (!hasRefreshFailed) {
    return null;
  }
  return (
    <Notice
      tone="warning"
      message={describeCache(cache)}
      action={
        <NoticeButton
          label={t('common.retry')}
          isBusy={isRunning}
          onPress={() => runTask(subscription.refreshEntitlement)}
        />
      }
    />
  );
}
