import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/react/shallow';
import { useAppStore, useShow } from '../../hooks/use-runtime';
import { listHealthWarnings } from '../../services/output/output-summary';
import type { OutputState } from '../../stores/output-store';
import { Notice } from '../Notice';
import { DeviceWarningCard } from './DeviceWarningCard';

/** Explains low storage, a slow link, heat and load, while they last. */
export function HealthNotices(): ReactElement {
  const { t } = useTranslation();
  const outputs = useShow((document) => document.outputs);
  const warnings = useAppStore(
    'outputs',
    useShallow((state: OutputState) => listHealthWarnings(outputs, state)),
  );
  return (
    <>
      {warnings.map((warning) =>
        warning === 'overheating' || warning === 'overloaded' ? (
          <DeviceWarningCard key={warning} warning={warning} />
        ) : (
          <Notice key={warning} tone="warning" message={t(`outputs.alerts.${warning}`)} />
        ),
      )}
    </>
  );
}
