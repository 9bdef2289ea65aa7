import Info from 'lucide-react-native/icons/info';
import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useFormatter } from '../../i18n';
import {
  CloseButton,
  createThemedStyles,
  FloatingHeader,
  IconButton,
  ScreenStatusBar,
  sizes,
  spacing,
  Tag,
  useLineHeight,
} from '../../ui';
import { joinDetails, useCatalogText } from '../catalog/use-catalog-text';
import { useMeasuredSize } from '../map/use-measured-size';
import { QuotaTag } from '../quota/QuotaTag';
import { PlaybackPanel, useMaxPanelHeight } from './controls/PlaybackPanel';
import { usePlayback } from './controls/use-playback';
import type { TrailPreview } from './load-preview';
import { composeNarration } from './narration/compose-narration';
import { useNarration } from './narration/use-narration';
import { FlightScene } from './scene/FlightScene';

export function PreviewPlayer({ preview }: { preview: TrailPreview }) {
  const { t } = useTranslation('preview3d');
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const formatter = useFormatter();
  const { formatName } = useCatalogText();
  const { measuredSize, onLayout } = useMeasuredSize();
  const { timing, cues } = useMemo(
    () => composeNarration(preview, { t, formatter }),
    [preview, t, formatter],
  );
  const playback = usePlayback(timing.durationSec);
  const { caption, isVoiceOn, toggleVoice } = useNarration(cues, playback);

  const noticeTop = insets.top + sizes.header;
  const noticeHeight = useLineHeight('caption') + spacing.md;
  const panelBottom = insets.bottom + spacing.md;
  const footerHeight = panelBottom + useMaxPanelHeight() + spacing.lg;

  return (
    <View style={styles.screen} onLayout={onLayout}>
      <ScreenStatusBar content="light" />
      {measuredSize && (
        <FlightScene
          preview={preview}
          timing={timing}
          timeSec={playback.timeSec}
          size={measuredSize}
          headerHeight={noticeTop + (preview.isApproximate ? noticeHeight : 0)}
          footerHeight={footerHeight}
        />
      )}
      <FloatingHeader
        leading={<CloseButton variant="floating" />}
        actions={
          <IconButton
            variant="floating"
            icon={isVoiceOn ? Volume2 : VolumeX}
            label={t(isVoiceOn ? 'controls.mute' : 'controls.unmute')}
            onPress={toggleVoice}
          />
        }
      >
        <QuotaTag feature="preview3d" tone="imageOverlay" style={styles.tag} />
      </FloatingHeader>
      {preview.isApproximate && (
        <View style={[styles.overlay, { top: noticeTop }]}>
          <Tag icon={Info} tone="warning" label={t('approximate')} style={styles.tag} />
        </View>
      )}
      <View style={[styles.overlay, { bottom: panelBottom }]}>
        <PlaybackPanel
          caption={
            caption ?? joinDetails([formatName(preview.mountain), formatName(preview.trail)])
          }
          profile={preview.profile}
          timing={timing}
          playback={playback}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.brand },
  tag: { alignSelf: 'center' },
  overlay: { position: 'absolute', left: spacing.md, right: spacing.md },
}));
