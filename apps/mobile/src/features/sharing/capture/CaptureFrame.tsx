import { createContext, useContext, useLayoutEffect, useState, type ReactNode } from 'react';
import {
  ActivityIndicator,
  Image,
  StyleSheet,
  View,
  type ImageStyle,
  type StyleProp,
} from 'react-native';
import { createThemedStyles, radii, spacing, ThemeContext, themes } from '../../../ui';
import { useMeasuredSize } from '../../map/use-measured-size';
import type { CaptureTarget } from './capture-target';

const CaptureTargetContext = createContext<CaptureTarget | null>(null);

function useDelayedCapture(target: CaptureTarget | null, isLoading: boolean): void {
  useLayoutEffect(() => (isLoading ? target?.beginLoad() : undefined), [target, isLoading]);
}

/** An image that delays the capture of its CaptureFrame until it has loaded. */
export function CaptureImage({ uri, style }: { uri: string; style: StyleProp<ImageStyle> }) {
  const [loadedUri, setLoadedUri] = useState<string | null>(null);
  useDelayedCapture(useContext(CaptureTargetContext), loadedUri !== uri);

  return (
    <Image
      testID="capture-image"
      source={{ uri }}
      fadeDuration={0}
      onLoadEnd={() => setLoadedUri(uri)}
      style={style}
    />
  );
}

interface CaptureFrameProps {
  target: CaptureTarget;
  /** The layout size of `children` in points, which sets the resolution of a capture. */
  size: { width: number; height: number };
  /** The accessible name. */
  label: string;
  /** Shows a spinner and delays a capture. */
  isLoading: boolean;
  children: ReactNode;
}

/** Lays out `children` at full size and in the light theme, and shows them scaled to fit. */
export function CaptureFrame({ target, size, label, isLoading, children }: CaptureFrameProps) {
  const styles = useStyles();
  const { measuredSize, onLayout } = useMeasuredSize();
  useDelayedCapture(target, isLoading || measuredSize === null);
  const { width = 0, height = 0 } = measuredSize ?? {};
  const scale = Math.min(width / size.width, height / size.height);

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      aria-busy={isLoading}
      style={styles.area}
      onLayout={onLayout}
    >
      {measuredSize && (
        <View style={[styles.preview, { width: size.width * scale, height: size.height * scale }]}>
          <View style={[styles.scaler, size, { transform: [{ scale }] }]}>
            <View
              ref={(view) => target.setView(view)}
              collapsable={false}
              style={[styles.content, size]}
            >
              <CaptureTargetContext value={target}>
                <ThemeContext value={themes.light}>{children}</ThemeContext>
              </CaptureTargetContext>
            </View>
          </View>
          {isLoading && (
            <View style={[StyleSheet.absoluteFill, styles.loadingCover]}>
              <ActivityIndicator size="large" color={themes.light.colors.onImageOverlay} />
            </View>
          )}
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  area: {
    flex: 1,
    minHeight: 200,
    alignItems: 'center',
    justifyContent: 'center',
    marginVertical: spacing.xs,
  },
  preview: {
    position: 'absolute',
    overflow: 'hidden',
    borderRadius: radii.card,
    boxShadow: shadows.floating,
    pointerEvents: 'none',
  },
  scaler: { position: 'absolute', transformOrigin: 'left top' },
  content: { overflow: 'hidden', backgroundColor: colors.brand },
  loadingCover: { justifyContent: 'center', backgroundColor: colors.imageOverlay },
}));
