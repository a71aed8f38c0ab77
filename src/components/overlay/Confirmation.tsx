import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useToastOnError } from '../../hooks/use-task';
import { Button } from '../Button';
import { Text } from '../Text';
import { useOverlayControls } from './overlay-context';
import { Sheet } from './Sheet';

interface ConfirmationProps {
  title: string;
  message: string;
  confirmLabel: string;
  isDestructive?: boolean;
  /** A failure is shown as a toast. */
  onConfirm(): unknown;
}

export function Confirmation({
  title,
  message,
  confirmLabel,
  isDestructive = true,
  onConfirm,
}: ConfirmationProps): ReactElement {
  const { t } = useTranslation();
  const { closeOverlay } = useOverlayControls();
  const runTask = useToastOnError();

  function confirm(): void {
    closeOverlay();
    void runTask(onConfirm);
  }

  return (
    <Sheet
      title={title}
      footer={
        <>
          <Button size="large" label={t('common.cancel')} onPress={closeOverlay} classes="flex-1" />
          <Button
            size="large"
            variant={isDestructive ? 'danger' : 'primary'}
            label={confirmLabel}
            onPress={confirm}
            classes="flex-1"
          />
        </>
      }
    >
      <Text classes="text-base text-muted">{message}</Text>
    </Sheet>
  );
}
