import { colorScheme, vars } from 'nativewind';
import { createContext, type PropsWithChildren, use, useEffect } from 'react';
import { useColorScheme, View } from 'react-native';
import { type Palette, palettes } from './tokens';

type ThemeName = keyof typeof palettes;

export const ThemeContext = createContext<ThemeName>('light');

const themeVariables = { light: vars(palettes.light), dark: vars(palettes.dark) };

export function useThemeName(): ThemeName {
  return use(ThemeContext);
}

/** Returns color values for props that take no class name, such as SVG fills. */
export function usePalette(): Palette {
  return palettes[useThemeName()];
}

/** Defines the variables that color classes read. A Modal is a separate root and needs its own. */
export function ThemeScope({ children }: PropsWithChildren) {
  return (
    <View className="flex-1" style={themeVariables[useThemeName()]}>
      {children}
    </View>
  );
}

export function ThemeProvider({
  appearance,
  children,
}: PropsWithChildren<{ appearance: ThemeName | 'system' }>) {
  const systemThemeName = useColorScheme() === 'dark' ? 'dark' : 'light';

  // Keyboards and system pickers follow the native color scheme.
  useEffect(() => colorScheme.set(appearance), [appearance]);

  return (
    <ThemeContext value={appearance === 'system' ? systemThemeName : appearance}>
      <ThemeScope>
        <View className="flex-1 bg-background">{children}</View>
      </ThemeScope>
    </ThemeContext>
  );
}
