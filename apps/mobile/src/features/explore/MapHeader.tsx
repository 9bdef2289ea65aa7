import type { MountainFilter } from '@hiking/domain/filter';
import { useNavigation } from '@react-navigation/native';
import Search from 'lucide-react-native/icons/search';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  createThemedStyles,
  Icon,
  MenuButton,
  OfflineBanner,
  radii,
  sizes,
  spacing,
  Text,
  Touchable,
} from '../../ui';
import { FilterBar } from './FilterBar';

/** The height of the search bar and the filter bar, below the status bar. */
export const MAP_HEADER_HEIGHT = sizes.header + sizes.touchTarget;

interface MapHeaderProps {
  filter: MountainFilter;
  onFilterChange: (filter: MountainFilter) => void;
}

export function MapHeader({ filter, onFilterChange }: MapHeaderProps) {
  const { t } = useTranslation(['explore', 'search']);
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const styles = useStyles();

  return (
    <View style={[styles.header, { top: insets.top }]}>
      <View style={styles.searchBar}>
        <MenuButton />
        <Touchable onPress={() => navigation.navigate('Search')} style={styles.searchButton}>
          <Text
            variant="rowTitle"
            weight="regular"
            color="textSecondary"
            numberOfLines={1}
            style={styles.placeholder}
          >
            {t('search:placeholder')}
          </Text>
          <Icon icon={Search} size={22} />
        </Touchable>
      </View>
      <FilterBar filter={filter} onChange={onFilterChange} />
      <OfflineBanner isFloating message={t('offline')} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  header: {
    position: 'absolute',
    left: 0,
    right: 0,
    gap: 6,
    paddingHorizontal: spacing.lg,
    pointerEvents: 'box-none',
  },
  searchBar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  searchButton: {
    flex: 1,
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacing.lg,
  },
  placeholder: { flex: 1 },
}));
