import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ColorField } from '../../components/ColorField';
import { Field } from '../../components/Field';
import { Gradient } from '../../components/Gradient';
import { FormSheet } from '../../components/overlay/FormSheet';
import { validateName } from '../../components/overlay/NameSheet';
import { useForm } from '../../components/overlay/use-form';
import { SegmentedControl } from '../../components/SegmentedControl';
import { normalizeName } from '../../domain/document/fields';
import { parseColor, parseGradientAngle } from '../../domain/source/parse-color';
import type { SourceOfKind } from '../../domain/source/source-schema';
import { useRuntime } from '../../hooks/use-runtime';
import { SWATCHES } from '../../theme/colors';
import { useTheme } from '../../theme/theme';
import { createId } from '../../utils/create-id';

const DEFAULT_ANGLE = 135;

type ColorSource = SourceOfKind<'color'>;

interface ColorValues {
  name: string;
  isGradient: boolean;
  colorA: string;
  colorB: string;
  angle: string;
}

/** Invalid text falls back to a default, so that the preview can be drawn while typing. */
function buildFields({
  name,
  isGradient,
  colorA,
  colorB,
  angle,
}: ColorValues): Omit<ColorSource, 'id' | 'kind'> {
  return {
    name: normalizeName(name),
    colorA: parseColor(colorA) ?? SWATCHES.navy,
    colorB: isGradient ? parseColor(colorB) : null,
    gradientAngle: parseGradientAngle(angle) ?? DEFAULT_ANGLE,
  };
}

interface ColorSourceSheetProps {
  /** The source to edit. Without it the sheet adds one. */
  source?: ColorSource;
}

export function ColorSourceSheet({ source }: ColorSourceSheetProps): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { sources } = useRuntime().services;
  const { values, errors, setValues, ...form } = useForm<ColorValues>({
    initialValues: {
      name: source?.name ?? t('sources.kinds.color'),
      isGradient: Boolean(source?.colorB),
      colorA: source?.colorA ?? SWATCHES.blue,
      colorB: source?.colorB ?? SWATCHES.violet,
      angle: String(source?.gradientAngle ?? DEFAULT_ANGLE),
    },
    validate: ({ name, isGradient, colorA, colorB, angle }) => ({
      name: validateName(name),
      colorA: parseColor(colorA) ? undefined : t('sources.color.invalidColor'),
      colorB: !isGradient || parseColor(colorB) ? undefined : t('sources.color.invalidColor'),
      angle:
        !isGradient || parseGradientAngle(angle) !== null
          ? undefined
          : t('sources.color.invalidAngle'),
    }),
    onSubmit: (submittedValues) =>
      source
        ? sources.updateSource(source, buildFields(submittedValues))
        : sources.addSource({ id: createId(), kind: 'color', ...buildFields(submittedValues) }),
  });
  const preview = buildFields(values);

  return (
    <FormSheet
      title={t('sources.kinds.color')}
      form={form}
      submitLabel={t(source ? 'common.save' : 'common.add')}
    >
      <View style={tw('flex-row gap-3')}>
        <View style={tw('h-[72px] w-32 overflow-hidden rounded-video')}>
          <Gradient
            colors={[preview.colorA, preview.colorB ?? preview.colorA]}
            angleDegrees={preview.gradientAngle}
          />
        </View>
        <Field
          label={t('common.name')}
          value={values.name}
          errorMessage={errors.name}
          onChangeText={(name) => setValues({ name })}
          classes="flex-1"
        />
      </View>
      <SegmentedControl
        label={t('sources.color.style')}
        options={[
          { value: false, label: t('sources.color.solid') },
          { value: true, label: t('sources.color.gradient') },
        ]}
        value={values.isGradient}
        onChange={(isGradient) => setValues({ isGradient })}
      />
      <ColorField
        label={t(values.isGradient ? 'sources.color.start' : 'sources.color.hex')}
        value={values.colorA}
        errorMessage={errors.colorA}
        onChange={(colorA) => setValues({ colorA })}
      />
      {values.isGradient && (
        <>
          <ColorField
            label={t('sources.color.end')}
            value={values.colorB}
            errorMessage={errors.colorB}
            onChange={(colorB) => setValues({ colorB })}
          />
          <Field
            label={t('sources.color.angle')}
            inputMode="numeric"
            value={values.angle}
            errorMessage={errors.angle}
            onChangeText={(angle) => setValues({ angle })}
          />
        </>
      )}
    </FormSheet>
  );
}
