import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../hooks/use-runtime';
import { hasActiveOutput } from '../../stores/output-store';
import { Confirmation } from '../overlay/Confirmation';
import { useOpenOverlay } from '../overlay/overlay-context';

/** Returns a function that asks whether to leave the open show. The lock refuses it. */
export function useLeaveShow(): () => void {
  const { t } = useTranslation();
  const { stores, services } = useRuntime();
  const openOverlay = useOpenOverlay();

  return () => {
    const document = stores.document.getState().getEditableDocument();
    const isOnAir = hasActiveOutput(stores.outputs.getState());
    if (document) {
      openOverlay(
        <Confirmation
          title={t('show.leaveTitle', { name: document.name })}
          message={t(isOnAir ? 'show.leaveLiveMessage' : 'show.leaveMessage')}
          confirmLabel={t(isOnAir ? 'show.leaveLiveAction' : 'show.leaveAction')}
          isDestructive={isOnAir}
          onConfirm={services.show.closeShow}
        />,
      );
    }
  };
}
