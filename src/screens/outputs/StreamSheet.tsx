import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Field, VERBATIM_INPUT } from '../../components/Field';
import { FormSheet } from '../../components/overlay/FormSheet';
import { validateName } from '../../components/overlay/NameSheet';
import { useForm } from '../../components/overlay/use-form';
import { normalizeName } from '../../domain/document/fields';
import type { StreamOutput } from '../../domain/output/output-schema';
import { getStreamHost } from '../../domain/output/stream-address';
import { useRuntime } from '../../hooks/use-runtime';

interface StreamSheetProps {
  output: StreamOutput;
  savedKey: string;
}

/** An incomplete destination can be saved; Start validates it. */
export function StreamSheet({ output, savedKey }: StreamSheetProps): ReactElement {
  const { t } = useTranslation();
  const { outputs } = useRuntime().services;
  const { values, errors, setValues, ...form } = useForm({
    initialValues: { name: output.name, url: output.url, streamKey: savedKey },
    validate: ({ name }) => ({ name: validateName(name) }),
    onSubmit: ({ name, url, streamKey }) =>
      outputs.saveStreamOutput({ ...output, name: normalizeName(name), url }, streamKey),
  });

  function changeUrl(url: string): void {
    const isKeyForOtherHost =
      values.streamKey === savedKey && getStreamHost(url) !== getStreamHost(output.url);
    setValues({ url, streamKey: isKeyForOtherHost ? '' : values.streamKey });
  }

  return (
    <FormSheet title={t(`outputs.kinds.${output.kind}`)} form={form} submitLabel={t('common.save')}>
      <Field
        label={t('common.name')}
        value={values.name}
        errorMessage={errors.name}
        onChangeText={(name) => setValues({ name })}
      />
      <Field
        {...VERBATIM_INPUT}
        inputMode="url"
        label={t('outputs.url')}
        placeholder={t('outputs.urlPlaceholder')}
        value={values.url}
        onChangeText={changeUrl}
      />
      <Field
        {...VERBATIM_INPUT}
        isSecret
        label={t('outputs.streamKey')}
        hint={t('outputs.streamKeyHint')}
        value={values.streamKey}
        onChangeText={(streamKey) => setValues({ streamKey })}
      />
    </FormSheet>
  );
}
