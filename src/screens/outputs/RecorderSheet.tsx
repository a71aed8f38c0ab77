import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Field, VERBATIM_INPUT } from '../../components/Field';
import { FormSheet } from '../../components/overlay/FormSheet';
import { validateName } from '../../components/overlay/NameSheet';
import { useForm } from '../../components/overlay/use-form';
import { normalizeName } from '../../domain/document/fields';
import type { RecordOutput } from '../../domain/output/output-schema';
import { useRuntime } from '../../hooks/use-runtime';

interface RecorderSheetProps {
  output: RecordOutput;
}

export function RecorderSheet({ output }: RecorderSheetProps): ReactElement {
  const { t } = useTranslation();
  const { outputs } = useRuntime().services;
  const { values, errors, setValues, ...form } = useForm({
    initialValues: { name: output.name, fileNamePattern: output.fileNamePattern },
    validate: ({ name }) => ({ name: validateName(name) }),
    onSubmit: ({ name, fileNamePattern }) =>
      outputs.saveOutput({ ...output, name: normalizeName(name), fileNamePattern }),
  });

  return (
    <FormSheet title={t('outputs.kinds.record')} form={form} submitLabel={t('common.save')}>
      <Field
        label={t('common.name')}
        value={values.name}
        errorMessage={errors.name}
        onChangeText={(name) => setValues({ name })}
      />
      <Field
        {...VERBATIM_INPUT}
        label={t('outputs.fileNamePattern')}
        hint={t('outputs.fileNameHint')}
        value={values.fileNamePattern}
        onChangeText={(fileNamePattern) => setValues({ fileNamePattern })}
      />
    </FormSheet>
  );
}
