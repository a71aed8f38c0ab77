import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Field, VERBATIM_INPUT } from '../../components/Field';
import { FormSheet } from '../../components/overlay/FormSheet';
import { validateName } from '../../components/overlay/NameSheet';
import { useForm } from '../../components/overlay/use-form';
import { normalizeName } from '../../domain/document/fields';
import type { RecordOutput } from '../../domain/output/output-schema';
import { buildRecordingName, findUnknownToken } from '../../domain/output/recording-name';
import { useRuntime, useShow } from '../../hooks/use-runtime';
import { i18n } from '../../i18n';
import { getMatrixSourceName } from '../../services/output/matrix-source-name';
import {
  BitrateField,
  formatBitrateInput,
  parseBitrateInput,
  validateBitrateInput,
} from './BitrateField';

function validatePattern(pattern: string): string | undefined {
  const token = findUnknownToken(pattern);
  return token && i18n.t('outputs.errors.unknownToken', { token });
}

interface RecorderSheetProps {
  output: RecordOutput;
}

export function RecorderSheet({ output }: RecorderSheetProps): ReactElement {
  const { t } = useTranslation();
  const { outputs } = useRuntime().services;
  const show = useShow(({ name }) => name);
  const source = useShow((document) => getMatrixSourceName(document, output.matrixSource));
  const { values, errors, setValues, ...form } = useForm({
    initialValues: {
      name: output.name,
      fileNamePattern: output.fileNamePattern,
      bitrate: formatBitrateInput(output),
    },
    validate: ({ name, fileNamePattern, bitrate }) => ({
      name: validateName(name),
      fileNamePattern: validatePattern(fileNamePattern),
      bitrate: validateBitrateInput(bitrate),
    }),
    onSubmit: ({ name, fileNamePattern, bitrate }) =>
      outputs.saveOutput({
        ...output,
        name: normalizeName(name),
        fileNamePattern,
        videoBitrateKbps: parseBitrateInput(bitrate),
      }),
  });
  const nameValues = { show, source, startedAt: new Date() };
  const example = buildRecordingName(values.fileNamePattern, nameValues, []);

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
        label={t('outputs.form.fileNamePattern')}
        hint={t('outputs.form.fileNameHint', { example })}
        value={values.fileNamePattern}
        errorMessage={errors.fileNamePattern}
        onChangeText={(fileNamePattern) => setValues({ fileNamePattern })}
      />
      <BitrateField
        output={output}
        value={values.bitrate}
        errorMessage={errors.bitrate}
        onChangeText={(bitrate) => setValues({ bitrate })}
      />
    </FormSheet>
  );
}
