import type { MountainFilter } from '@hiking/domain/filter';
import { useNavigation } from '@react-navigation/native';
import Search from 'lucide-react-native/icons/search';
import { useTranslation } from 'react-i18next';
import { View, type ViewProps } from 'react-native';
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
import { useSearchPlaceholder } from '../search/use-search-placeholder';
import { FilterBar } from './FilterBar';

/** The height of the search bar and the filter bar at the default text size. */
export const DEFAULT_MAP_HEADER_HEIGHT = sizes.header + sizes.touchTarget;

interface MapHeaderProps {
  filter: MountainFilter;
  onFilterChange: (filter: MountainFilter) => void;
  onLayout: ViewProps['onLayout'];
}

export function MapHeader({ filter, onFilterChange, onLayout }: MapHeaderProps) {
  const { t } = useTranslation(['explore', 'search']);
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const styles = useStyles();
  const searchLabel = t('search:placeholder');
  const placeholder = useSearchPlaceholder(searchLabel);

  return (
    <View onLayout={onLayout} style={[styles.header, { top: insets.top }]}>
      <View style={styles.searchBar}>
        <MenuButton />
        <Touchable
          aria-label={searchLabel}
          onPress={() => navigation.navigate('Search')}
          style={styles.searchButton}
        >
          <Text
            variant="rowTitle"
            weight="regular"
            color="textSecondary"
            numberOfLines={1}
            style={styles.placeholder}
          >
            {placeholder}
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
