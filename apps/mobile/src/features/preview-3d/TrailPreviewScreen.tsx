import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import type { RootScreenProps } from '../../navigation/routes';
import {
  CloseButton,
  createThemedStyles,
  FloatingHeader,
  radii,
  RidgeIllustration,
  Row,
  ScreenStatusBar,
  spacing,
  Text,
  useTheme,
} from '../../ui';
import { QueryFallback } from '../catalog/QueryFallback';
import { PreviewPlayer } from './PreviewPlayer';
import { useTrailPreview } from './use-trail-preview';

function LoadingView({ trailId }: { trailId: string }) {
  const { t } = useTranslation('preview3d');
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View style={styles.screen}>
      <ScreenStatusBar content="light" />
      <RidgeIllustration seed={trailId} season="summer" />
      <Row role="status" gap="md" style={styles.status}>
        <ActivityIndicator aria-hidden color={colors.accent} />
        <Text variant="control" color="onImageOverlay">
          {t('loading')}
        </Text>
      </Row>
      <FloatingHeader leading={<CloseButton variant="floating" />} />
    </View>
  );
}

export function TrailPreviewScreen({ route, navigation }: RootScreenProps<'TrailPreview'>) {
  const { t } = useTranslation('preview3d');
  const { trailId } = route.params;
  const query = useTrailPreview(trailId);
  const isLimitReached = query.data === null;

  useEffect(() => {
    if (isLimitReached) navigation.replace('Paywall', { reachedLimit: 'preview3d' });
  }, [isLimitReached, navigation]);

  if (query.data) return <PreviewPlayer key={trailId} preview={query.data} />;
  if (query.error) return <QueryFallback query={query} title={t('title')} />;
  return <LoadingView trailId={trailId} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.brand,
  },
  status: {
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
    backgroundColor: colors.imageOverlay,
  },
}));
