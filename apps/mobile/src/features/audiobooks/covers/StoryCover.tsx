import type { StoryId } from '@hiking/domain/audiobook';
import { memo, type ComponentType } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg from 'react-native-svg';
import { ThemeContext, themes, type Theme } from '../../../ui';
import { ForestRainCover, JayAndOakCover } from './forest-covers';
import { FujiContestCover, UlsanRockCover } from './legend-covers';
import { FallenTreeCover, PortersPaceCover } from './life-covers';
import { COVER_SIZE } from './parts';
import { FawnLilyCover, MossCover } from './plant-covers';
import { MountainDuskCover, TrailsideRestCover } from './rest-covers';

/** A cover looks the same in both app themes; `scheme` is the brightness of its own sky. */
export const COVERS: Record<StoryId, { Artwork: ComponentType; scheme: Theme['scheme'] }> = {
  'jay-and-oak': { Artwork: JayAndOakCover, scheme: 'light' },
  'forest-rain': { Artwork: ForestRainCover, scheme: 'light' },
  'fawn-lily': { Artwork: FawnLilyCover, scheme: 'light' },
  moss: { Artwork: MossCover, scheme: 'dark' },
  'fallen-tree': { Artwork: FallenTreeCover, scheme: 'light' },
  'porters-pace': { Artwork: PortersPaceCover, scheme: 'light' },
  'ulsan-rock': { Artwork: UlsanRockCover, scheme: 'light' },
  'fuji-contest': { Artwork: FujiContestCover, scheme: 'light' },
  'trailside-rest': { Artwork: TrailsideRestCover, scheme: 'light' },
  'mountain-dusk': { Artwork: MountainDuskCover, scheme: 'dark' },
};

interface StoryCoverProps {
  storyId: StoryId;
  /** Sets the size. The square artwork is cropped around its center to fill it. */
  style: StyleProp<ViewStyle>;
}

export const StoryCover = memo(function StoryCover({ storyId, style }: StoryCoverProps) {
  const { Artwork, scheme } = COVERS[storyId];
  return (
    <View aria-hidden style={[styles.frame, style]}>
      <ThemeContext value={themes[scheme]}>
        <Svg
          width="100%"
          height="100%"
          viewBox={`0 0 ${COVER_SIZE} ${COVER_SIZE}`}
          preserveAspectRatio="xMidYMid slice"
          style={StyleSheet.absoluteFill}
        >
          <Artwork />
        </Svg>
      </ThemeContext>
    </View>
  );
});

const styles = StyleSheet.create({ frame: { overflow: 'hidden' } });
