import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ErrorText } from '../../../components/ErrorText';
import { SectionLabel, Text } from '../../../components/Text';
import { useFontScale } from '../../../components/text-system';
import { Touchable } from '../../../components/Touchable';
import type { LayerField } from '../../../domain/layout/layer-fields';
import { NO_CROP, PLAIN_STYLE } from '../../../domain/layout/layout-edits';
import type { Layer } from '../../../domain/layout/layout-schema';
import { useTheme } from '../../../theme/theme';
import { FieldSlider } from './FieldSlider';
import { NumberField } from './NumberField';
import { useChangeLayer } from './use-change-layer';
import { useLayerInput } from './use-layer-input';

const BOX_FIELDS = ['x', 'y', 'w', 'h'] as const;
const CROP_FIELDS = ['cropL', 'cropR', 'cropT', 'cropB'] as const;
const STYLE_FIELDS = ['opacity', 'rotX', 'rotY'] as const;
const SLIDER_LABEL_WIDTH = 60;

interface SectionProps {
  title: string;
  layer: Layer;
  /** The values that Reset restores. It is offered while the layer has others. */
  defaults?: Partial<Record<LayerField, number>>;
  errorMessage: string | undefined;
  children: ReactNode;
}

function Section({
  title,
  layer,
  defaults = {},
  errorMessage,
  children,
}: SectionProps): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const changeLayer = useChangeLayer();
  const canReset = Object.entries(defaults).some(
    ([field, value]) => layer[field as LayerField] !== value,
  );

  return (
    <View style={tw('gap-1')}>
      <View style={tw('h-5 flex-row items-center justify-between')}>
        <SectionLabel>{title}</SectionLabel>
        {canReset && (
          <Touchable
            aria-label={t('layouts.editor.resetSection', { title })}
            classes="h-11 justify-center pl-4"
            onPress={() => changeLayer({ ...layer, ...defaults })}
          >
            <Text font="semibold" classes="text-accent">
              {t('layouts.editor.reset')}
            </Text>
          </Touchable>
        )}
      </View>
      {children}
      {errorMessage && <ErrorText message={errorMessage} />}
    </View>
  );
}

interface FieldRowSectionProps extends Pick<SectionProps, 'title' | 'layer' | 'defaults'> {
  fields: readonly LayerField[];
}

function FieldRowSection({ fields, ...props }: FieldRowSectionProps): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { getFieldProps, errorMessage } = useLayerInput(props.layer);
  return (
    <Section {...props} errorMessage={errorMessage}>
      <View style={tw('flex-row gap-2')}>
        {fields.map((field) => (
          <View key={field} style={tw('flex-1 gap-1')}>
            <Text numberOfLines={1}>{t(`layouts.fields.${field}`)}</Text>
            <NumberField {...getFieldProps(field)} />
          </View>
        ))}
      </View>
    </Section>
  );
}

export function GeometrySections({ layer }: { layer: Layer }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <FieldRowSection
        title={t('layouts.editor.positionAndSize')}
        layer={layer}
        fields={BOX_FIELDS}
      />
      <FieldRowSection
        title={t('layouts.crop')}
        layer={layer}
        fields={CROP_FIELDS}
        defaults={NO_CROP}
      />
    </>
  );
}

export function StyleSection({ layer }: { layer: Layer }): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { getFieldProps, errorMessage } = useLayerInput(layer);
  const labelWidth = SLIDER_LABEL_WIDTH * useFontScale();
  return (
    <Section
      title={t('layouts.editor.opacityAndRotation')}
      layer={layer}
      defaults={PLAIN_STYLE}
      errorMessage={errorMessage}
    >
      {STYLE_FIELDS.map((field) => (
        <View key={field} style={tw('flex-row items-center gap-2')}>
          <Text style={{ width: labelWidth }}>{t(`layouts.fields.${field}`)}</Text>
          <FieldSlider layer={layer} field={field} />
          <NumberField {...getFieldProps(field)} classes="w-19" />
        </View>
      ))}
    </Section>
  );
}
