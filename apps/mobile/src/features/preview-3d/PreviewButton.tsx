import { useNavigation } from '@react-navigation/native';
import Rotate3d from 'lucide-react-native/icons/rotate-3d';
import { useTranslation } from 'react-i18next';
import { Button, useHasLargeText } from '../../ui';
import { useQuota } from '../quota/use-quota';

/** Opens the 3D preview, or the paywall when no free preview is left. */
export function PreviewButton({ trailId }: { trailId: string }) {
  const { t } = useTranslation('preview3d');
  const navigation = useNavigation();
  const { isExhausted, openPaywall } = useQuota('preview3d');
  const hasLargeText = useHasLargeText();
  return (
    <Button
      flex={1}
      variant="secondary"
      icon={hasLargeText ? undefined : Rotate3d}
      label={t('open')}
      onPress={isExhausted ? openPaywall : () => navigation.navigate('TrailPreview', { trailId })}
    />
  );
}
