import type { ReliefSize } from '@hiking/api/terrain';
import type { RouteRun } from '@hiking/terrain/route';
import { getSeason, type Season } from '@hiking/terrain/season';
import type { ReactNode } from 'react';
import { Image, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useServices } from '../../platform/services-context';
import { RidgeIllustration, TRANSITION_DURATION_MS, useIsOnline, useTheme } from '../../ui';
import { getMountainReliefFile } from '../map/map-storage';
import { RouteOutline } from '../map/static-map/RouteOutline';
import { useMeasuredSize } from '../map/use-measured-size';
import { useMapFileImage } from '../map/use-stored-image';
import { useFallbackRelief } from './use-fallback-relief';
import { useRouteRelief } from './use-route-relief';

/** Clears the status bar, the floating buttons and the sheet of a HeroScreen. */
const OUTLINE_PADDING = { top: 84, right: 72, bottom: 52, left: 72 };

interface FrameProps {
  /** Without it, the image fills its parent. */
  style?: StyleProp<ViewStyle>;
  /** Drawn above the image. */
  children?: ReactNode;
}

function FadingImage({ uri }: { uri: string }) {
  return (
    <Animated.View
      entering={FadeIn.duration(TRANSITION_DURATION_MS)}
      style={StyleSheet.absoluteFill}
    >
      <Image testID="relief-image" aria-hidden source={{ uri }} style={StyleSheet.absoluteFill} />
    </Animated.View>
  );
}

interface MountainReliefImageProps extends FrameProps {
  mountain: { id: string; lat: number };
  size: ReliefSize;
  /** Defaults to the current season at the mountain. */
  season?: Season;
}

/** A mountain's terrain in perspective, or an illustration while there is no image of it. */
export function MountainReliefImage(props: MountainReliefImageProps) {
  const services = useServices();
  const { mountain, size, style = StyleSheet.absoluteFill, children } = props;
  const season = props.season ?? getSeason(services.clock.getTimeMs(), mountain.lat);
  // The card is the same view, renders faster and is often stored, so it precedes a hero image.
  const { uri: cardUri } = useMapFileImage(
    getMountainReliefFile(services, mountain.id, { size: 'card', season }),
  );
  const { uri, hasFailed } = useMapFileImage(
    getMountainReliefFile(services, mountain.id, { size, season }),
  );
  const isOffline = !useIsOnline();
  const fallbackUri = useFallbackRelief(mountain.id, size, { isEnabled: isOffline || hasFailed });

  return (
    <View style={[styles.frame, style]}>
      <RidgeIllustration seed={mountain.id} season={season} />
      {uri === null && fallbackUri !== null && <FadingImage uri={fallbackUri} />}
      {size === 'hero' && cardUri !== null && <FadingImage uri={cardUri} />}
      {uri !== null && <FadingImage uri={uri} />}
      {children}
    </View>
  );
}

interface RouteReliefImageProps extends FrameProps {
  recordId: string;
  runs: readonly RouteRun[];
  /** Selects the season. Null selects the current one. */
  startedAt: number | null;
}

/** A route on its terrain in perspective, or its outline on an illustration. */
export function RouteReliefImage(props: RouteReliefImageProps) {
  const { clock } = useServices();
  const { colors } = useTheme();
  const { recordId, runs, startedAt, style = StyleSheet.absoluteFill, children } = props;
  const season = getSeason(startedAt ?? clock.getTimeMs(), runs[0]?.positions[0]?.lat ?? 0);
  const { data: uri = null } = useRouteRelief({ recordId, runs, season, format: 'hero' });
  const { measuredSize, onLayout } = useMeasuredSize();

  return (
    <View style={[styles.frame, style]} onLayout={onLayout}>
      <RidgeIllustration seed={recordId} season={season} />
      <View style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop }]} />
      {measuredSize && (
        <RouteOutline runs={runs} size={measuredSize} padding={OUTLINE_PADDING} lineWidth={4} />
      )}
      {uri !== null && <FadingImage uri={uri} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { overflow: 'hidden' } });
