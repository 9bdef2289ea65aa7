import type { RouteRun } from '@hiking/terrain/route';
import { View } from 'react-native';
import { createThemedStyles, radii, spacing } from '../../ui';
import { RouteOutline } from './static-map/RouteOutline';

const PADDING = { top: spacing.md, right: spacing.md, bottom: spacing.md, left: spacing.md };

interface RouteThumbnailProps {
  runs: readonly RouteRun[];
  width: number;
  height: number;
}

/** A decorative map of a route for a list row. With no tiles, the route lies on a plain tint. */
export function RouteThumbnail({ runs, width, height }: RouteThumbnailProps) {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.thumbnail, { width, height }]}>
      <RouteOutline
        runs={runs}
        size={{ width, height }}
        padding={PADDING}
        lineWidth={2.6}
        hasTiles
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  thumbnail: {
    overflow: 'hidden',
    borderRadius: radii.field,
    // Tiles are transparent over the sea.
    backgroundColor: colors.routeSurface,
    pointerEvents: 'none',
  },
}));
