import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ColorField } from '../../../components/ColorField';
import { Field } from '../../../components/Field';
import { Notice } from '../../../components/Notice';
import { FormSheet } from '../../../components/overlay/FormSheet';
import { useForm, type FieldErrors } from '../../../components/overlay/use-form';
import { fitName } from '../../../domain/document/fields';
import { parseColor } from '../../../domain/source/parse-color';
import type { SourceOfKind } from '../../../domain/source/source-schema';
import {
  isTitleTextTooLong,
  MAX_TITLE_TEXT_LENGTH,
  normalizeTitleText,
  type TitleContent,
} from '../../../domain/title/title-schema';
import { useTally } from '../../../hooks/use-composition';
import { useRuntime } from '../../../hooks/use-runtime';
import { useScreenClass } from '../../../hooks/use-screen-class';
import { i18n } from '../../../i18n';
import { SWATCHES } from '../../../theme/colors';
import { useTheme } from '../../../theme/theme';
import { createId } from '../../../utils/create-id';
import { TemplatePicker } from './TemplatePicker';
import { TitlePreview } from './TitlePreview';

const NEW_TITLE: TitleContent = {
  template: 'lowerThird',
  heading: '',
  subheading: '',
  color: SWATCHES.blue,
};

/** Always returns valid content, so that the preview can be drawn while typing. */
function buildContent({ template, heading, subheading, color }: TitleContent): TitleContent {
  const cleanText = (text: string): string =>
    [...normalizeTitleText(text)].slice(0, MAX_TITLE_TEXT_LENGTH).join('');
  return {
    template,
    heading: cleanText(heading),
    subheading: cleanText(subheading),
    color: parseColor(color) ?? NEW_TITLE.color,
  };
}

function validateLength(text: string): string | undefined {
  return isTitleTextTooLong(normalizeTitleText(text))
    ? i18n.t('graphics.title.textTooLong', { limit: MAX_TITLE_TEXT_LENGTH })
    : undefined;
}

function validateTitle({ heading, subheading, color }: TitleContent): FieldErrors<TitleContent> {
  return {
    heading: normalizeTitleText(heading)
      ? validateLength(heading)
      : i18n.t('graphics.title.headingEmpty'),
    subheading: validateLength(subheading),
    color: parseColor(color) ? undefined : i18n.t('sources.color.invalidColor'),
  };
}

interface TitleSheetProps {
  /** The title to edit. Without it the sheet adds one. */
  source?: SourceOfKind<'title'>;
}

export function TitleSheet({ source }: TitleSheetProps): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { isPhone, isLandscape } = useScreenClass();
  const { sources } = useRuntime().services;
  const isOnAir = useTally(source?.id ?? '') === 'program';

  /** A title is named after its heading until the operator renames it. */
  function saveTitle(content: TitleContent): void {
    const name = fitName(content.heading);
    if (source) {
      const isRenamed = source.name !== fitName(source.content.heading);
      sources.updateSource(source, { content, name: isRenamed ? source.name : name });
    } else {
      sources.addSource({ id: createId(), kind: 'title', name, content });
    }
  }

  const { values, errors, setValues, ...form } = useForm({
    initialValues: source?.content ?? NEW_TITLE,
    validate: validateTitle,
    onSubmit: (submittedValues) => saveTitle(buildContent(submittedValues)),
  });
  const content = buildContent(values);
  const example = t(`graphics.title.templates.${values.template}`, { returnObjects: true });
  const { heading, subheading } = content.heading || content.subheading ? content : example;
  const hasColumns = !isPhone || isLandscape;

  return (
    <FormSheet
      title={t('sources.kinds.title')}
      width="wide"
      form={form}
      submitLabel={t(source ? 'common.save' : 'common.add')}
    >
      {isOnAir && <Notice tone="warning" message={t('graphics.title.onAir')} />}
      <View style={tw('gap-4', hasColumns && 'flex-row')}>
        <View style={tw('gap-2.5', hasColumns && 'flex-1')}>
          <View style={tw(isPhone && isLandscape && 'w-52 self-center')}>
            <TitlePreview {...content} heading={heading} subheading={subheading} />
          </View>
          <TemplatePicker
            value={values.template}
            color={content.color}
            onChange={(template) => setValues({ template })}
          />
        </View>
        <View style={tw('gap-3', hasColumns && 'w-77')}>
          <Field
            label={t('graphics.title.heading')}
            placeholder={example.heading}
            value={values.heading}
            errorMessage={errors.heading}
            onChangeText={(text) => setValues({ heading: text })}
          />
          <Field
            label={t('graphics.title.subheading')}
            placeholder={example.subheading}
            value={values.subheading}
            errorMessage={errors.subheading}
            onChangeText={(text) => setValues({ subheading: text })}
          />
          <ColorField
            label={t('sources.color.hex')}
            value={values.color}
            errorMessage={errors.color}
            onChange={(color) => setValues({ color })}
          />
        </View>
      </View>
    </FormSheet>
  );
}
