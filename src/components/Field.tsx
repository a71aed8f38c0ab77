import type { ClassValue } from 'clsx';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextInputProps } from 'react-native';
import { FONT_FAMILIES, useTheme } from '../theme/theme';
import { IconButton } from './Button';
import { ErrorText } from './ErrorText';
import { Icon, type IconComponent } from './Icon';
import { Text, TextInput } from './Text';

/** For addresses, keys and codes. */
export const VERBATIM_INPUT: TextInputProps = {
  autoCapitalize: 'none',
  autoCorrect: false,
  autoComplete: 'off',
};

export interface FieldProps extends TextInputProps {
  label: string;
  /** With an icon, the label becomes the placeholder. */
  icon?: IconComponent;
  hint?: string;
  errorMessage?: string;
  /** Masks the text, with a button that reveals it. */
  isSecret?: boolean;
  classes?: ClassValue;
}

export function Field({
  label,
  icon,
  hint,
  errorMessage,
  isSecret = false,
  classes,
  ...props
}: FieldProps): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const idleBorder = isFocused ? 'border-accent' : 'border-border';

  return (
    <View style={tw('gap-1.5', classes)}>
      {!icon && (
        <Text font="medium" classes="text-muted">
          {label}
        </Text>
      )}
      <View
        style={tw(
          'flex-row items-center rounded-control border bg-inset',
          icon && 'pl-3',
          errorMessage ? 'border-danger' : idleBorder,
        )}
      >
        {icon && <Icon icon={icon} color="muted" />}
        <TextInput
          aria-label={label}
          accessibilityHint={errorMessage ?? hint}
          placeholder={icon ? label : undefined}
          secureTextEntry={isSecret && !isRevealed}
          {...props}
          onFocus={(event) => {
            setIsFocused(true);
            props.onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            props.onBlur?.(event);
          }}
          style={[
            tw('min-w-0 flex-1 px-3 text-[16px] text-text', icon ? 'min-h-11' : 'min-h-[46px]'),
            { fontFamily: FONT_FAMILIES.regular, outlineWidth: 0, outlineStyle: 'solid' },
          ]}
        />
        {isSecret && (
          <IconButton
            icon={isRevealed ? EyeOff : Eye}
            label={t(isRevealed ? 'common.hideText' : 'common.showText', { label })}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
      </View>
      {errorMessage ? (
        <ErrorText message={errorMessage} />
      ) : (
        hint && <Text classes="text-muted">{hint}</Text>
      )}
    </View>
  );
}
