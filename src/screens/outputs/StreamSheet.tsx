import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Field, VERBATIM_INPUT } from '../../components/Field';
import { FormSheet } from '../../components/overlay/FormSheet';
import { useForm } from '../../components/overlay/use-form';
import { SegmentedControl } from '../../components/SegmentedControl';
import { CONSOLE_FONT_SCALE } from '../../components/Text';
import { useFontScale } from '../../components/text-system';
import type { StreamOutput } from '../../domain/output/output-schema';
import { normalizeStreamAddress, type StreamAddress } from '../../domain/output/stream-address';
import { findStreamPreset } from '../../domain/output/stream-presets';
import { useRuntime } from '../../hooks/use-runtime';
import { useTheme } from '../../theme/theme';
import { removeInvisibleCharacters } from '../../utils/pasted-text';
import { BitrateField } from './BitrateField';
import {
  applyKindChange,
  applyUrlChange,
  buildStreamOutput,
  createStreamFormValues,
  validateStreamForm,
} from './stream-form';

const PROTOCOLS = ['rtmp', 'srt'] as const;

interface StreamSheetProps {
  output: StreamOutput;
  savedAddress: StreamAddress;
}

export function StreamSheet({ output, savedAddress }: StreamSheetProps): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { outputs } = useRuntime().services;
  const { values, errors, setValues, ...form } = useForm({
    initialValues: createStreamFormValues(output, savedAddress),
    validate: validateStreamForm,
    onSubmit: (submitted) =>
      outputs.saveStreamOutput(
        buildStreamOutput(output, submitted),
        submitted.streamKey,
        submitted.passphrase,
      ),
  });
  const hasColumns = useFontScale() <= CONSOLE_FONT_SCALE;
  const { kind } = values;
  const preset = findStreamPreset(output.url);
  const hasPastedKey =
    normalizeStreamAddress(values).streamKey !== removeInvisibleCharacters(values.streamKey);

  return (
    <FormSheet
      title={preset?.name ?? t(`outputs.kinds.${kind}`)}
      form={form}
      submitLabel={t('common.save')}
    >
      {!preset && (
        <SegmentedControl
          label={t('outputs.form.protocol')}
          options={PROTOCOLS.map((value) => ({
            value,
            label: t(`outputs.form.protocols.${value}`),
          }))}
          value={kind}
          onChange={(protocol) => setValues(applyKindChange(protocol, values))}
        />
      )}
      <Field
        {...VERBATIM_INPUT}
        inputMode="url"
        // What the document may not hold, such as a password or token, is masked too.
        isSecret={savedAddress.url !== output.url}
        label={t('outputs.form.url')}
        placeholder={t(`outputs.form.urlPlaceholders.${kind}`)}
        hint={hasPastedKey ? t('outputs.form.pastedKeyHint') : undefined}
        value={values.url}
        errorMessage={errors.url}
        onChangeText={(url) => setValues(applyUrlChange(url, values, savedAddress))}
      />
      <Field
        {...VERBATIM_INPUT}
        isSecret
        label={t(`outputs.form.keys.${kind}`)}
        hint={t(preset ? `outputs.form.presetKeyHints.${preset.id}` : 'outputs.form.keyHint')}
        value={values.streamKey}
        errorMessage={errors.streamKey}
        onChangeText={(streamKey) => setValues({ streamKey })}
      />
      {kind === 'srt' && (
        <Field
          {...VERBATIM_INPUT}
          isSecret
          label={t('outputs.form.passphrase')}
          value={values.passphrase}
          errorMessage={errors.passphrase}
          onChangeText={(passphrase) => setValues({ passphrase })}
        />
      )}
      <Field
        label={t('common.name')}
        value={values.name}
        errorMessage={errors.name}
        onChangeText={(name) => setValues({ name })}
      />
      <View style={tw('gap-3', hasColumns && 'flex-row')}>
        <BitrateField
          output={output}
          value={values.bitrate}
          errorMessage={errors.bitrate}
          onChangeText={(bitrate) => setValues({ bitrate })}
          classes={hasColumns && 'flex-1'}
        />
        {kind === 'srt' && (
          <Field
            inputMode="numeric"
            label={t('outputs.form.latency')}
            value={values.latency}
            errorMessage={errors.latency}
            onChangeText={(latency) => setValues({ latency })}
            classes={hasColumns && 'flex-1'}
          />
        )}
      </View>
    </FormSheet>
  );
}
