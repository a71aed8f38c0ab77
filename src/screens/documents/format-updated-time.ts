import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';
import { isSameYear } from 'date-fns/isSameYear';
import { subDays } from 'date-fns/subDays';
import { i18n } from '../../i18n';

export function formatUpdatedTime(updatedAtMs: number, nowMs: number): string {
  const minutes = Math.floor((nowMs - updatedAtMs) / 60_000);
  if (minutes < 1) {
    return i18n.t('documents.updated.now');
  }
  if (minutes < 60) {
    return i18n.t('documents.updated.minutes', { count: minutes });
  }
  if (isSameDay(updatedAtMs, nowMs)) {
    return i18n.t('documents.updated.hours', { count: Math.floor(minutes / 60) });
  }
  if (isSameDay(updatedAtMs, subDays(nowMs, 1))) {
    return i18n.t('documents.updated.yesterday');
  }
  return i18n.t('documents.updated.date', {
    date: format(updatedAtMs, isSameYear(updatedAtMs, nowMs) ? 'd MMM' : 'd MMM yyyy'),
  });
}
