import type { Mountain } from '@hiking/domain/catalog';
import type { LatLon } from '@hiking/domain/geo';
import type { Season } from '@hiking/terrain/season';
import MountainIcon from 'lucide-react-native/icons/mountain';
import { StyleSheet } from 'react-native';
import { ListRow, radii, Text } from '../../ui';
import { MountainReliefImage } from '../terrain/ReliefImage';
import { useCatalogText } from './use-catalog-text';
import { useMountainCaption } from './use-mountain-caption';

interface MountainRowProps {
  mountain: Mountain;
  userPosition: LatLon | null;
  /** Shows the relief image, which costs a download, instead of an icon. */
  hasImage: boolean;
  season?: Season;
  onPress: (mountain: Mountain) => void;
}

export function MountainRow({
  mountain,
  userPosition,
  hasImage,
  season,
  onPress,
}: MountainRowProps) {
  const { formatName, formatMountainFigures } = useCatalogText();
  const caption = useMountainCaption(mountain);

  return (
    <ListRow
      title={formatName(mountain)}
      subtitle={formatMountainFigures(mountain, userPosition)}
      icon={hasImage ? undefined : MountainIcon}
      leading={
        hasImage && (
          <MountainReliefImage
            mountain={mountain}
            size="card"
            season={season}
            style={styles.image}
          />
        )
      }
      onPress={() => onPress(mountain)}
    >
      {caption !== '' && (
        <Text variant="label" color="textSecondary" numberOfLines={1}>
          {caption}
        </Text>
      )}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  image: { width: 92, height: 72, borderRadius: radii.field },
});
