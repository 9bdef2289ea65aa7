import {
  DefaultTheme,
  NavigationContainer,
  type Theme as NavigationTheme,
} from '@react-navigation/native';
import { useMemo } from 'react';
import { useServices } from '../platform/services-context';
import { OverlayProvider, useTheme, type Theme } from '../ui';
import { navigationRef } from './navigation-ref';
import { RootStack } from './RootStack';

function toNavigationTheme({ scheme, colors }: Theme): NavigationTheme {
  const { primary, background, text, border } = colors;
  return {
    dark: scheme === 'dark',
    colors: {
      primary,
      background,
      text,
      border,
      card: colors.surface,
      notification: colors.danger,
    },
    fonts: DefaultTheme.fonts,
  };
}

export function AppNavigation() {
  const { audioPlayer } = useServices();
  const theme = useTheme();
  const navigationTheme = useMemo(() => toNavigationTheme(theme), [theme]);

  return (
    <NavigationContainer ref={navigationRef} theme={navigationTheme}>
      <OverlayProvider>
        <RootStack />
      </OverlayProvider>
      <audioPlayer.Host />
    </NavigationContainer>
  );
}
