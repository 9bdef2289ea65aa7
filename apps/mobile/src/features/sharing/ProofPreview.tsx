import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { Photo } from '../../platform/photo-picker';
import type { CaptureTarget } from './capture/capture-target';
import { CaptureFrame, CaptureImage } from './capture/CaptureFrame';
import { CARD_SIZES, toPointSize } from './cards/card-geometry';
import { ProofOverlay } from './cards/ProofOverlay';
import type { CardProps } from './shared-hike';

/** The drag, in points, that moves the crop from one edge of the photo to the other. */
const FULL_DRAG_DISTANCE = 200;

export interface ProofDraft {
  photo: Photo;
  uri: string;
  /** The position of the crop along the side that overflows the card, from 0 to 1. */
  cropFraction: number;
  /** Identifies the composition that was last saved, so that sharing it again adds no copy. */
  savedKey: string | null;
}

interface ProofPreviewProps extends CardProps {
  draft: ProofDraft;
  target: CaptureTarget;
  onCrop: (cropFraction: number) => void;
}

/** The proof photo, which a drag moves inside its frame. */
export function ProofPreview({ draft, target, onCrop, hike, format }: ProofPreviewProps) {
  const { t } = useTranslation('sharing');
  const { widthPx, heightPx } = draft.photo;
  const size = toPointSize(CARD_SIZES[format]);
  const scale = Math.max(size.width / widthPx, size.height / heightPx);
  const photoSize = { width: widthPx * scale, height: heightPx * scale };

  const cropFraction = useSharedValue(draft.cropFraction);
  const cropStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: cropFraction.value * (size.width - photoSize.width) },
      { translateY: cropFraction.value * (size.height - photoSize.height) },
    ],
  }));
  const isWiderThanCard = widthPx / heightPx > size.width / size.height;
  const dragGesture = usePanGesture({
    minDistance: 4,
    onUpdate: ({ changeX, changeY }) => {
      'worklet';
      const change = isWiderThanCard ? changeX : changeY;
      cropFraction.set(clamp(cropFraction.value - change / FULL_DRAG_DISTANCE, 0, 1));
    },
    onDeactivate: () => {
      'worklet';
      scheduleOnRN(onCrop, cropFraction.value);
    },
  });

  return (
    <GestureDetector gesture={dragGesture}>
      <View collapsable={false} style={styles.dragArea}>
        <CaptureFrame target={target} size={size} label={t('proof.preview')} isLoading={false}>
          <Animated.View style={[photoSize, cropStyle]}>
            <CaptureImage uri={draft.uri} style={photoSize} />
          </Animated.View>
          <ProofOverlay hike={hike} format={format} />
        </CaptureFrame>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ dragArea: { flexGrow: 1 } });
