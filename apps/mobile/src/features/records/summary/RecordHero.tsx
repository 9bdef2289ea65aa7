import type { HikeRecord } from '@hiking/domain/record';
import {
  createThemedStyles,
  Icon,
  radii,
  Row,
  sizes,
  spacing,
  Text,
  Touchable,
  type Action,
} from '../../../ui';
import { RouteReliefImage } from '../../terrain/ReliefImage';
import type { RecordTrack } from './use-record-track';

const NO_RUNS = [] as const;

interface RecordHeroProps {
  record: HikeRecord;
  track: RecordTrack | undefined;
  /** Drawn as buttons in the bottom corners. */
  actions: readonly Required<Action>[];
}

export function RecordHero({ record, track, actions }: RecordHeroProps) {
  const styles = useStyles();
  return (
    <RouteReliefImage
      recordId={record.id}
      runs={track?.runs ?? NO_RUNS}
      startedAt={record.startedAt}
    >
      <Row justify="space-between" style={styles.buttons}>
        {actions.map(({ icon, label, onPress }) => (
          <Touchable key={label} style={styles.button} onPress={() => onPress()}>
            <Icon icon={icon} size={16} color="onImageOverlay" />
            <Text variant="control" color="onImageOverlay">
              {label}
            </Text>
          </Touchable>
        ))}
      </Row>
    </RouteReliefImage>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  buttons: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    bottom: radii.sheet + spacing.md,
  },
  button: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
    backgroundColor: colors.imageOverlay,
  },
}));
