import { useNavigation } from '@react-navigation/native';
import Play from 'lucide-react-native/icons/play';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { createThemedStyles, Icon, radii, spacing, Touchable } from '../../ui';
import { usePosterUri, type ReadyVideoProps } from './use-record-video';

/** The poster, which fills its parent and opens the player. */
export function PosterButton(props: ReadyVideoProps) {
  const { t } = useTranslation('video');
  const styles = useStyles();
  const uri = usePosterUri(props);
  const navigation = useNavigation();
  return (
    <Touchable
      aria-label={t('actions.play')}
      onPress={() => navigation.navigate('HikeVideo', { recordId: props.record.id })}
      style={[StyleSheet.absoluteFill, styles.poster]}
    >
      {uri && <Image aria-hidden source={{ uri }} style={StyleSheet.absoluteFill} />}
      <View style={styles.playDisc}>
        <Icon icon={Play} size={16} color="onAccent" />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  poster: { alignItems: 'flex-end', justifyContent: 'flex-end', padding: spacing.xs },
  playDisc: { padding: spacing.sm, borderRadius: radii.pill, backgroundColor: colors.accent },
}));
