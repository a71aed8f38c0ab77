import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { parseColor } from '../domain/source/parse-color';
import { SWATCHES } from '../theme/colors';
import { useTheme } from '../theme/theme';
import { Field, VERBATIM_INPUT } from './Field';
import { Touchable } from './Touchable';

const SWATCH_NAMES = Object.keys(SWATCHES) as (keyof typeof SWATCHES)[];

interface ColorFieldProps {
  label: string;
  /** The text as typed; `parseColor` gives the colour. */
  value: string;
  onChange(value: string): void;
  errorMessage?: string;
}

export function ColorField({
  label,
  value,
  onChange,
  errorMessage,
}: ColorFieldProps): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  return (
    <View style={tw('gap-1')}>
      <Field
        {...VERBATIM_INPUT}
        label={label}
        value={value}
        onChangeText={onChange}
        errorMessage={errorMessage}
      />
      <View role="radiogroup" style={tw('flex-row flex-wrap')}>
        {SWATCH_NAMES.map((name) => {
          const isSelected = parseColor(value) === SWATCHES[name];
          return (
            <Touchable
              key={name}
              role="radio"
              aria-label={t(`common.colors.${name}`)}
              aria-checked={isSelected}
              onPress={() => onChange(SWATCHES[name])}
              classes={[
                'h-11 w-11 rounded-full border-2 p-1',
                isSelected ? 'border-accent' : 'border-transparent',
              ]}
            >
              <View
                style={[
                  tw('flex-1 rounded-full border border-border'),
                  { backgroundColor: SWATCHES[name] },
                ]}
              />
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}
