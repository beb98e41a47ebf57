import { vars } from 'nativewind';
import { createContext, use, type ReactNode } from 'react';
import { View } from 'react-native';

import { COLORS_BY_SCHEME, type Colors, type ColorScheme } from './colors';

const VARIABLES_BY_SCHEME = {
  dark: vars(COLORS_BY_SCHEME.dark),
  light: vars(COLORS_BY_SCHEME.light),
};

const SchemeContext = createContext<ColorScheme>('dark');

interface ThemeScopeProps {
  scheme: ColorScheme;
  className?: string;
  children: ReactNode;
}

/** Sets the colour tokens for its subtree, both as classes and through `useColors`. */
export function ThemeScope({ scheme, className, children }: ThemeScopeProps): ReactNode {
  return (
    <SchemeContext value={scheme}>
      <View style={VARIABLES_BY_SCHEME[scheme]} className={className}>
        {children}
      </View>
    </SchemeContext>
  );
}

export function useScheme(): ColorScheme {
  return use(SchemeContext);
}

export function useColors(): Colors {
  return COLORS_BY_SCHEME[useScheme()];
}
