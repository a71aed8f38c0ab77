import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Field } from '../../../components/Field';
import { FormSheet } from '../../../components/overlay/FormSheet';
import { useForm } from '../../../components/overlay/use-form';
import { SegmentedControl } from '../../../components/SegmentedControl';
import {
  parseTransitionDuration,
  setTransitionDuration,
} from '../../../domain/switcher/transition-settings';
import { useRuntime, useShow } from '../../../hooks/use-runtime';

const PRESET_TEXTS = ['250', '500', '1000', '2000'];

export function DurationSheet(): ReactElement {
  const { t } = useTranslation();
  const { editDocument } = useRuntime().stores.document.getState();
  const durationMs = useShow(({ transition }) => transition.durationMs);
  const form = useForm({
    initialValues: { text: String(durationMs) },
    validate: ({ text }) => ({
      text: parseTransitionDuration(text) === null ? t('switcher.durationRange') : undefined,
    }),
    onSubmit: ({ text }) =>
      editDocument((draft) =>
        setTransitionDuration(draft, parseTransitionDuration(text) ?? durationMs),
      ),
  });

  return (
    <FormSheet title={t('switcher.duration')} form={form} submitLabel={t('common.save')}>
      <Field
        autoFocus
        selectTextOnFocus
        keyboardType="number-pad"
        returnKeyType="done"
        label={t('switcher.durationField')}
        hint={t('switcher.durationRange')}
        value={form.values.text}
        errorMessage={form.errors.text}
        onChangeText={(text) => form.setValues({ text })}
        onSubmitEditing={form.submit}
      />
      <SegmentedControl
        label={t('switcher.duration')}
        options={PRESET_TEXTS.map((value) => ({ value, label: value }))}
        value={form.values.text}
        onChange={(text) => form.setValues({ text })}
      />
    </FormSheet>
  );
}
