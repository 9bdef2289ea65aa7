import { DrawerActions, useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Menu from 'lucide-react-native/icons/menu';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { IconButton, type IconButtonProps } from '../controls/IconButton';

type NavigationButtonProps = Pick<IconButtonProps, 'variant'>;

export function BackButton({ variant }: NavigationButtonProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon={ChevronLeft}
      label={t('actions.back')}
      variant={variant}
      onPress={() => navigation.goBack()}
    />
  );
}

export function CloseButton({ variant }: NavigationButtonProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon={X}
      label={t('actions.close')}
      variant={variant}
      onPress={() => navigation.goBack()}
    />
  );
}

/** Opens the drawer. Each tab screen has one. */
export function MenuButton({ variant }: NavigationButtonProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon={Menu}
      label={t('actions.openMenu')}
      variant={variant}
      onPress={() => navigation.dispatch(DrawerActions.openDrawer())}
    />
  );
}
