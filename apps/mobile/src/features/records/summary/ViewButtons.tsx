import {
  Button,
  createThemedStyles,
  Icon,
  IconButton,
  radii,
  Row,
  sizes,
  spacing,
  Text,
  Touchable,
} from '../../../ui';
import type { ViewActions } from './use-view-actions';

/** In the bottom corners of the hero. The map button has no text, which would cover the route. */
export function HeroViewButtons({ mapAction, videoAction }: ViewActions) {
  const styles = useStyles();
  return (
    <Row style={styles.buttons}>
      {mapAction && <IconButton {...mapAction} color="onImageOverlay" style={styles.mapButton} />}
      {videoAction && (
        <Touchable style={styles.videoButton} onPress={() => videoAction.onPress()}>
          <Icon icon={videoAction.icon} size={16} color="onImageOverlay" />
          <Text variant="control" color="onImageOverlay">
            {videoAction.label}
          </Text>
        </Touchable>
      )}
    </Row>
  );
}

export function InlineViewButtons({ mapAction, videoAction }: ViewActions) {
  const actions = [mapAction, videoAction].filter((action) => action !== null);
  if (actions.length === 0) return null;
  return (
    <Row canWrap gap="sm">
      {actions.map((action) => (
        <Button key={action.label} {...action} flex={1} size="small" variant="secondary" />
      ))}
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  buttons: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    bottom: radii.sheet + spacing.md,
  },
  mapButton: { backgroundColor: colors.imageOverlay },
  videoButton: {
    marginLeft: 'auto',
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
    backgroundColor: colors.imageOverlay,
  },
}));
