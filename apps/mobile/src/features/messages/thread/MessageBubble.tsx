import Ban from 'lucide-react-native/icons/ban';
import { useTranslation } from 'react-i18next';
import { createThemedStyles, Icon, Row, sizes, Text, Touchable } from '../../../ui';
import { CachedPhoto } from '../../photos';
import type { ThreadItem } from '../thread-items';
import { usePhotoRefresher } from './use-photo-refresher';

const BUBBLE_RADIUS = 20;
const TAIL_RADIUS = 6;
const MAX_PHOTO_WIDTH = 232;
const MAX_PHOTO_HEIGHT = 260;
// A photo outside these aspect ratios is cropped.
const MIN_ASPECT_RATIO = 0.6;
const MAX_ASPECT_RATIO = 2.2;

export interface MessageBubbleProps {
  item: ThreadItem;
  isOwn: boolean;
  isFirstInGroup: boolean;
  onOpenPhoto: (item: ThreadItem) => void;
  onShowActions: (item: ThreadItem) => void;
}

function getPhotoSize({ widthPx, heightPx }: { widthPx: number; heightPx: number }) {
  const aspectRatio = Math.min(Math.max(widthPx / heightPx, MIN_ASPECT_RATIO), MAX_ASPECT_RATIO);
  const width = Math.round(Math.min(MAX_PHOTO_WIDTH, MAX_PHOTO_HEIGHT * aspectRatio));
  return { width, height: Math.round(width / aspectRatio) };
}

export function MessageBubble({
  item,
  isOwn,
  isFirstInGroup,
  onOpenPhoto,
  onShowActions,
}: MessageBubbleProps) {
  const { t } = useTranslation('messages');
  const styles = useStyles();
  const refreshPhoto = usePhotoRefresher(item.threadId);
  const { text, photo } = item;
  const shape = [styles.bubble, isFirstInGroup && (isOwn ? styles.ownTail : styles.otherTail)];

  if (item.isDeleted) {
    return (
      <Row gap="sm" style={[shape, styles.text, styles.deleted]}>
        <Icon icon={Ban} size={14} color="textSecondary" />
        <Text variant="label" color="textSecondary" style={styles.deletedLabel}>
          {t('deleted')}
        </Text>
      </Row>
    );
  }
  return (
    <Touchable
      aria-label={`${isOwn ? t('you') : item.displayName}: ${text || t('photo')}`}
      onPress={() => (photo ? onOpenPhoto(item) : onShowActions(item))}
      onLongPress={() => onShowActions(item)}
      style={[shape, text !== '' && (isOwn ? styles.own : styles.other)]}
    >
      {photo && (
        <CachedPhoto
          photo={photo}
          label={t('photo')}
          refreshPhoto={refreshPhoto}
          style={getPhotoSize(photo)}
        />
      )}
      {text !== '' && (
        <Text color={isOwn ? 'onBrand' : 'text'} style={styles.text}>
          {text}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bubble: {
    flexShrink: 1,
    minWidth: sizes.touchTarget,
    overflow: 'hidden',
    borderRadius: BUBBLE_RADIUS,
  },
  ownTail: { borderTopRightRadius: TAIL_RADIUS },
  otherTail: { borderTopLeftRadius: TAIL_RADIUS },
  own: { borderWidth: 1, borderColor: colors.brand, backgroundColor: colors.brand },
  other: { borderWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
  deleted: { borderWidth: 1, borderColor: colors.border },
  deletedLabel: { flexShrink: 1 },
  text: { paddingHorizontal: 14, paddingVertical: 10 },
}));
