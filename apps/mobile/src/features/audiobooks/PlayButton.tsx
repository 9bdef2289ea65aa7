import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { useTranslation } from 'react-i18next';
import { createThemedStyles, radii, sizes, Touchable, useTheme } from '../../ui';
import { usePlayer, usePlayerState } from './use-audiobooks';

export function PlayButton({ size }: { size: 'small' | 'large' }) {
  const { t } = useTranslation('audiobooks');
  const { onPrimary } = useTheme().colors;
  const styles = useStyles();
  const player = usePlayer();
  const { isPlaying } = usePlayerState();
  const Glyph = isPlaying ? Pause : Play;

  return (
    <Touchable
      aria-label={t(isPlaying ? 'player.pause' : 'player.play')}
      onPress={() => (isPlaying ? player.pause() : player.play())}
      style={[styles.button, styles[size]]}
    >
      <Glyph size={size === 'large' ? 28 : 18} color={onPrimary} fill={onPrimary} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
  small: { width: sizes.touchTarget, height: sizes.touchTarget },
  large: { width: 72, height: 72 },
}));
