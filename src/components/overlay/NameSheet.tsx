import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { findNameError, normalizeName } from '../../domain/document/fields';
import { i18n } from '../../i18n';
import { Field } from '../Field';
import { FormSheet } from './FormSheet';
import { useForm } from './use-form';

interface NameSheetProps {
  title: string;
  submitLabel: string;
  initialName?: string;
  placeholder?: string;
  onSubmit(name: string): unknown;
}

export function validateName(name: string): string | undefined {
  const errorCode = findNameError(name);
  return errorCode ? i18n.t(`errors.${errorCode}`) : undefined;
}

export function NameSheet({
  title,
  submitLabel,
  initialName = '',
  placeholder,
  onSubmit,
}: NameSheetProps): ReactElement {
  const { t } = useTranslation();
  const form = useForm({
    initialValues: { name: initialName },
    validate: ({ name }) => ({ name: validateName(name) }),
    onSubmit: ({ name }) => onSubmit(normalizeName(name)),
  });
  return (
    <FormSheet title={title} form={form} submitLabel={submitLabel}>
      <Field
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        label={t('common.name')}
        placeholder={placeholder}
        value={form.values.name}
        errorMessage={form.errors.name}
        onChangeText={(name) => form.setValues({ name })}
        onSubmitEditing={form.submit}
      />
    </FormSheet>
  );
}
