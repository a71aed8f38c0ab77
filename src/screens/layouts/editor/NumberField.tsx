import type { ClassValue } from 'clsx';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { VERBATIM_INPUT } from '../../../components/Field';
import { CONSOLE_FONT_SCALE, Text, TextInput } from '../../../components/Text';
import { getFieldUnit, isRotationField } from '../../../domain/layout/layer-fields';
import { FONT_FAMILIES, useTheme } from '../../../theme/theme';
import type { LayerInput } from './use-layer-input';

/** The numeric keypad of iOS has no minus sign. */
const SIGNED_KEYBOARD = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

interface NumberFieldProps extends ReturnType<LayerInput['getFieldProps']> {
  classes?: ClassValue;
}

/** A narrow field with its unit. Its section shows the label and the error. */
export function NumberField({
  field,
  text,
  isInvalid,
  onChangeText,
  onBlur,
  classes,
}: NumberFieldProps): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const validBorder = isFocused ? 'border-accent' : 'border-border';

  return (
    <View
      style={tw(
        'justify-center rounded-control border bg-inset',
        isInvalid ? 'border-danger' : validBorder,
        classes,
      )}
    >
      <Text maxFontSizeMultiplier={CONSOLE_FONT_SCALE} classes="absolute right-2 text-muted">
        {getFieldUnit(field)}
      </Text>
      <TextInput
        {...VERBATIM_INPUT}
        aria-label={t(`layouts.fields.${field}`)}
        keyboardType={isRotationField(field) ? SIGNED_KEYBOARD : 'decimal-pad'}
        returnKeyType="done"
        selectTextOnFocus
        maxFontSizeMultiplier={CONSOLE_FONT_SCALE}
        value={text}
        onChangeText={onChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => {
          setIsFocused(false);
          onBlur();
        }}
        style={[
          tw('h-11 w-full py-0 pl-2.5 pr-5 text-[15px] text-text'),
          { fontFamily: FONT_FAMILIES.mono, outlineWidth: 0, outlineStyle: 'solid' },
        ]}
      />
    </View>
  );
}
