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
  spacing,
  Tag,
} from '../../ui';
import { joinDetails, useCatalogText } from '../catalog/use-catalog-text';
import { useMeasuredSize } from '../map/use-measured-size';
import { QuotaTag } from '../quota/QuotaTag';
import { PlaybackPanel } from './controls/PlaybackPanel';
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

  return (
    <View style={styles.screen} onLayout={onLayout}>
      <ScreenStatusBar content="light" />
      {measuredSize && (
        <FlightScene
          preview={preview}
          timing={timing}
          timeSec={playback.timeSec}
          size={measuredSize}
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
      <View style={[styles.footer, { bottom: insets.bottom + spacing.md }]}>
        {preview.isApproximate && (
          <Tag icon={Info} tone="warning" label={t('approximate')} style={styles.tag} />
        )}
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
  footer: { position: 'absolute', left: spacing.md, right: spacing.md, gap: spacing.sm },
}));
