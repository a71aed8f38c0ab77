import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Field } from '../../components/Field';
import { NdiAttribution } from '../../components/NdiAttribution';
import { Notice } from '../../components/Notice';
import { FormSheet } from '../../components/overlay/FormSheet';
import { validateName } from '../../components/overlay/NameSheet';
import { useForm } from '../../components/overlay/use-form';
import { normalizeName } from '../../domain/document/fields';
import type { OutputOfKind } from '../../domain/output/output-schema';
import { useAppStore, useRuntime } from '../../hooks/use-runtime';
import { getNdiOutputMode } from '../../stores/ndi-store';

export function NdiOutputSheet({ output }: { output: OutputOfKind<'ndi'> }): ReactElement {
  const { t } = useTranslation();
  const { outputs } = useRuntime().services;
  const mode = useAppStore('ndi', getNdiOutputMode);
  const form = useForm({
    initialValues: { name: output.name },
    validate: ({ name }) => ({ name: validateName(name) }),
    onSubmit: ({ name }) => outputs.saveOutput({ ...output, name: normalizeName(name) }),
  });
  return (
    <FormSheet title={t('ndi.output.title')} form={form} submitLabel={t('common.save')}>
      <Field
        selectTextOnFocus
        returnKeyType="done"
        label={t('common.name')}
        hint={t('ndi.output.nameHint')}
        value={form.values.name}
        errorMessage={form.errors.name}
        onChangeText={(name) => form.setValues({ name })}
        onSubmitEditing={form.submit}
      />
      <Notice tone="accent" message={t(`ndi.output.notes.${mode}`)} />
      <NdiAttribution />
    </FormSheet>
  );
}
