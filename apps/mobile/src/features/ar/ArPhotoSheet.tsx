import {
  computePhotoRollDeg,
  layOutLabels,
  type CameraOrientation,
  type SightedPeak,
  type ViewSize,
} from '@hiking/domain/ar';
import Share from 'lucide-react-native/icons/share';
import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PixelRatio, StyleSheet, View } from 'react-native';
import type { Photo } from '../../platform/photo-picker';
import { useAccountRuntime } from '../../runtime/runtime-context';
import { Button, ModalSheet, Row } from '../../ui';
import { CaptureFrame, CaptureImage } from '../sharing/capture/CaptureFrame';
import { useImageExport } from '../sharing/capture/use-image-export';
import { CARD_MARGIN, toPoints } from '../sharing/cards/card-geometry';
import { Scrim, Wordmark } from '../sharing/cards/card-parts';
import { PeakLabel } from './PeakLabel';

/** The longer side of an AR photo. */
export const AR_PHOTO_LENGTH_PX = 1920;
const PREVIEW_FRACTION_OF_VIEW = 0.56;
/** A label whose summit is nearer than this to a side would be cut off. */
const LABEL_MARGINS = { left: 36, right: 64 };
const SCRIM = [0, 0, 0, 0, 0, 0, 0.55];

/** The camera's image, and the state of the viewfinder when the shutter was pressed. */
export interface ArSnapshot {
  photo: Photo;
  uri: string;
  orientation: CameraOrientation;
  peaks: readonly SightedPeak[];
  viewSize: ViewSize;
}

function scaleToLength({ widthPx, heightPx }: Photo, length: number): ViewSize {
  const scale = length / Math.max(widthPx, heightPx);
  return { width: widthPx * scale, height: heightPx * scale };
}

/** The photo is wider than the cropped viewfinder, so its labels are laid out again. */
function PhotoLabels({ snapshot, length }: { snapshot: ArSnapshot; length: number }) {
  const { photo, orientation, peaks, viewSize } = snapshot;
  const viewLength = Math.max(viewSize.width, viewSize.height);
  const rollDeg = computePhotoRollDeg(orientation.rollDeg, photo.widthPx > photo.heightPx);
  const size = scaleToLength(photo, viewLength);
  const { anchors, baselineY } = layOutLabels(peaks, { ...orientation, rollDeg }, size);
  const scale = length / viewLength;

  return peaks.map((peak) => {
    const anchor = anchors.find(({ id }) => id === peak.id);
    if (anchor === undefined) return null;
    if (anchor.x < LABEL_MARGINS.left || anchor.x > size.width - LABEL_MARGINS.right) return null;
    const frame = {
      left: anchor.x * scale,
      top: baselineY * scale,
      height: (anchor.y - baselineY) * scale,
    };
    return (
      <View key={peak.id} style={[styles.label, frame]}>
        <PeakLabel peak={peak} scale={scale} />
      </View>
    );
  });
}

/** Draws the labels on `snapshot`, saves the result to the gallery and offers to share it. */
export function ArPhotoSheet({ snapshot, onClose }: { snapshot: ArSnapshot; onClose: () => void }) {
  const { t } = useTranslation(['ar', 'common']);
  const { gallery } = useAccountRuntime();
  const { target, exportImage, isExporting, shareImage } = useImageExport(t('photo.title'));
  const [isSaved, setIsSaved] = useState(false);
  const isSaving = isExporting && !isSaved;
  const length = AR_PHOTO_LENGTH_PX / PixelRatio.get();

  const savePhoto = useCallback(
    () => exportImage((image) => gallery.addPhoto(image, null).then(() => setIsSaved(true))),
    [exportImage, gallery],
  );
  useEffect(savePhoto, [savePhoto]);

  function closeUnlessSaving(): void {
    if (!isSaving) onClose();
  }

  const mainAction = isSaved
    ? { icon: Share, label: t('photo.share'), onPress: () => exportImage(shareImage) }
    : { label: t('common:actions.save'), onPress: savePhoto };
  const footer = (
    <Row gap="sm">
      <Button
        flex={1}
        variant="secondary"
        label={t('common:actions.done')}
        isDisabled={isSaving}
        onPress={onClose}
      />
      <Button flex={2} isLoading={isExporting} {...mainAction} />
    </Row>
  );

  return (
    <ModalSheet
      isOpen
      title={t(isSaved ? 'photo.saved' : 'photo.title')}
      onClose={closeUnlessSaving}
      footer={footer}
    >
      <View style={{ height: snapshot.viewSize.height * PREVIEW_FRACTION_OF_VIEW }}>
        <CaptureFrame
          target={target}
          size={scaleToLength(snapshot.photo, length)}
          label={t('photo.title')}
          isLoading={false}
        >
          <CaptureImage uri={snapshot.uri} style={StyleSheet.absoluteFill} />
          <Scrim opacities={SCRIM} />
          <PhotoLabels snapshot={snapshot} length={length} />
          <View style={styles.wordmark}>
            <Wordmark color="onImageOverlay" />
          </View>
        </CaptureFrame>
      </View>
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  label: { position: 'absolute', width: 1 },
  wordmark: { position: 'absolute', right: toPoints(CARD_MARGIN), bottom: toPoints(CARD_MARGIN) },
});
