import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'react-native';

/** Overrides the theme's status bar style while the screen that renders it is focused. */
export function ScreenStatusBar({ content }: { content: 'light' | 'dark' }) {
  const isFocused = useIsFocused();
  return isFocused ? <StatusBar animated barStyle={`${content}-content`} /> : null;
}
