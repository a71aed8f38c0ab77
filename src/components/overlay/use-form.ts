import isEqual from 'fast-deep-equal';
import { useState } from 'react';
import { useTask } from '../../hooks/use-task';
import { useOverlayControls } from './overlay-context';

export type FieldErrors<Values> = Partial<Record<keyof Values, string>>;

interface FormOptions<Values> {
  initialValues: Values;
  /** Returns a message for each invalid field. */
  validate(values: Values): FieldErrors<Values>;
  /** The sheet closes when it succeeds; a failure is shown in the sheet. */
  onSubmit(values: Values): unknown;
}

export interface FormStatus {
  isDirty: boolean;
  isSubmitting: boolean;
  submitErrorMessage: string | undefined;
  submit(): void;
}

export interface Form<Values> extends FormStatus {
  values: Values;
  /** Empty until the first submit, and then updated on every change. */
  errors: FieldErrors<Values>;
  setValues(changes: Partial<Values>): void;
}

/** The state of a form in a `FormSheet`. */
export function useForm<Values extends object>({
  initialValues,
  validate,
  onSubmit,
}: FormOptions<Values>): Form<Values> {
  const { closeOverlay } = useOverlayControls();
  const { runTask, isRunning, errorMessage } = useTask();
  const [values, setValues] = useState(initialValues);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const errors = validate(values);

  return {
    values,
    errors: wasSubmitted ? errors : {},
    isDirty: !isEqual(values, initialValues),
    isSubmitting: isRunning,
    submitErrorMessage: errorMessage,
    setValues: (changes) => setValues((current) => ({ ...current, ...changes })),
    submit() {
      setWasSubmitted(true);
      if (!isRunning && !Object.values(errors).some(Boolean)) {
        void runTask(async () => {
          await onSubmit(values);
          closeOverlay();
        });
      }
    },
  };
}
