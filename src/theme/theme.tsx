import { clsx, type ClassValue } from 'clsx';
import { createContext, useContext, type ReactElement, type ReactNode } from 'react';
import type { ViewStyle } from 'react-native';
import { create, type Style } from 'twrnc';
import { darkColors, lightColors, type Colors } from './colors';

export type Scheme = 'light' | 'dark';

export interface Theme {
  scheme: Scheme;
  colors: Colors;
  /** Turns class names, combined as by `clsx`, into a style. */
  tw(...classNames: ClassValue[]): Style;
  cardShadow: ViewStyle;
}

export const FONT_FAMILIES = {
  regular: 'Geist-Regular',
  medium: 'Geist-Medium',
  semibold: 'Geist-SemiBold',
  bold: 'Geist-Bold',
  mono: 'GeistMono-Medium',
};

export const MOTION_DURATION_MS = 180;

function createTheme(scheme: Scheme, colors: Colors, cardShadow: ViewStyle): Theme {
  const tailwind = create({
    theme: {
      colors,
      fontSize: {
        xs: ['11px', '14px'],
        sm: ['13px', '18px'],
        base: ['16px', '22px'],
        lg: ['19px', '24px'],
        xl: ['28px', '34px'],
      },
      borderRadius: {
        none: '0px',
        sm: '4px',
        badge: '7px',
        video: '10px',
        control: '12px',
        card: '18px',
        bar: '22px',
        full: '9999px',
      },
    },
  });
  return { scheme, colors, cardShadow, tw: (...classNames) => tailwind.style(clsx(classNames)) };
}

const THEMES: Record<Scheme, Theme> = {
  light: createTheme('light', lightColors, { boxShadow: '0 12px 36px rgba(70, 96, 138, 0.1)' }),
  dark: createTheme('dark', darkColors, {}),
};

const ThemeContext = createContext(THEMES.light);

interface ThemeProviderProps {
  scheme: Scheme;
  children: ReactNode;
}

/** The app is light outside a show and dark inside one, whatever the system's appearance. */
export function ThemeProvider({ scheme, children }: ThemeProviderProps): ReactElement {
  return <ThemeContext value={THEMES[scheme]}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
