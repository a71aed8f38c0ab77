import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useChannel } from '../../../components/audio/use-channel';
import { Field } from '../../../components/Field';
import { Notice } from '../../../components/Notice';
import { FormSheet } from '../../../components/overlay/FormSheet';
import { useForm } from '../../../components/overlay/use-form';
import { MAX_DELAY_MS } from '../../../domain/audio/audio-schema';
import { getAutomaticDelayMs } from '../../../domain/audio/build-audio-mix';
import { useRuntime, useShow } from '../../../hooks/use-runtime';
import { getLinkLatencyMs } from '../../../services/camera/phone-sources';
import { parseNumber } from '../../../utils/parse-number';

function parseDelayMs(text: string): number | null {
  const delayMs = parseNumber(text.replace(/ms\s*$/i, ''));
  return delayMs !== null && delayMs >= 0 && delayMs <= MAX_DELAY_MS ? Math.round(delayMs) : null;
}

export function DelaySheet({ index }: { index: number }): ReactElement {
  const { t } = useTranslation();
  const { services, stores } = useRuntime();
  const { channel, name } = useChannel(index);
  const automaticDelayMs = useShow((document) =>
    getAutomaticDelayMs(document, channel, getLinkLatencyMs(stores)),
  );
  const form = useForm({
    initialValues: { text: String(channel.delayMs) },
    validate: ({ text }) => ({
      text: parseDelayMs(text) === null ? t('mixer.delay.range', { max: MAX_DELAY_MS }) : undefined,
    }),
    onSubmit: ({ text }) =>
      services.mixer.updateChannel(index, { delayMs: parseDelayMs(text) ?? channel.delayMs }),
  });

  return (
    <FormSheet title={t('mixer.delay.title', { name })} form={form} submitLabel={t('common.save')}>
      <Field
        autoFocus
        selectTextOnFocus
        keyboardType="number-pad"
        returnKeyType="done"
        label={t('mixer.delay.field')}
        hint={t('mixer.delay.hint')}
        value={form.values.text}
        errorMessage={form.errors.text}
        onChangeText={(text) => form.setValues({ text })}
        onSubmitEditing={form.submit}
      />
      {automaticDelayMs > 0 && (
        <Notice tone="accent" message={t('mixer.delay.automatic', { delayMs: automaticDelayMs })} />
      )}
    </FormSheet>
  );
}
