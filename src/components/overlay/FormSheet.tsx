import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../Button';
import { Notice } from '../Notice';
import { Confirmation } from './Confirmation';
import { useOpenOverlay, useOverlayControls } from './overlay-context';
import { Sheet, type SheetProps } from './Sheet';
import type { FormStatus } from './use-form';

interface FormSheetProps extends Pick<SheetProps, 'title' | 'width' | 'children'> {
  form: FormStatus;
  submitLabel: string;
}

/** Cancel discards at once. Any other way out asks first if something was typed. */
export function FormSheet({ form, submitLabel, children, ...props }: FormSheetProps): ReactElement {
  const { t } = useTranslation();
  const openOverlay = useOpenOverlay();
  const { closeOverlay } = useOverlayControls();

  function confirmDiscard(): void {
    openOverlay(
      <Confirmation
        title={t('common.discardTitle')}
        message={t('common.discardMessage')}
        confirmLabel={t('common.discard')}
        onConfirm={closeOverlay}
      />,
    );
  }

  return (
    <Sheet
      {...props}
      onDismiss={form.isDirty ? confirmDiscard : closeOverlay}
      notice={form.submitErrorMessage && <Notice tone="danger" message={form.submitErrorMessage} />}
      footer={
        <>
          <Button size="large" label={t('common.cancel')} onPress={closeOverlay} classes="flex-1" />
          <Button
            size="large"
            variant="primary"
            label={submitLabel}
            isBusy={form.isSubmitting}
            onPress={form.submit}
            classes="flex-1"
          />
        </>
      }
    >
      {children}
    </Sheet>
  );
}
