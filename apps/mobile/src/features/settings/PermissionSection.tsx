import Bell from 'lucide-react-native/icons/bell';
import Camera from 'lucide-react-native/icons/camera';
import Check from 'lucide-react-native/icons/check';
import CircleSlash from 'lucide-react-native/icons/circle-slash';
import MapPin from 'lucide-react-native/icons/map-pin';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import type { PermissionName } from '../../platform/permission-service';
import { useServices } from '../../platform/services-context';
import { ListRow, Tag, useOverlays, type IconComponent } from '../../ui';
import { usePermission } from '../permissions';
import { SettingsSection } from './SettingsSection';

const TAG_BY_STATUS = {
  granted: { icon: Check, tone: 'success' },
  approximate: { icon: TriangleAlert, tone: 'warning' },
  requestable: { icon: CircleSlash, tone: 'neutral' },
  blocked: { icon: CircleSlash, tone: 'warning' },
} as const;

export function PermissionSection() {
  const { t } = useTranslation('settings');
  return (
    <SettingsSection title={t('permissions.title')}>
      <PermissionRow name="location" icon={MapPin} />
      <PermissionRow name="notifications" icon={Bell} />
      <PermissionRow name="camera" icon={Camera} />
    </SettingsSection>
  );
}

function PermissionRow({ name, icon }: { name: PermissionName; icon: IconComponent }) {
  const { t } = useTranslation('settings');
  const { permissionService } = useServices();
  const { showError } = useOverlays();
  const { status, isGranted, requestAccess } = usePermission(name);
  const statusTag = <Tag label={t(`permissions.status.${status}`)} {...TAG_BY_STATUS[status]} />;

  return (
    <ListRow
      icon={icon}
      title={t(`permissions.${name}.title`)}
      subtitle={t(`permissions.${name}.purpose`)}
      accessory={statusTag}
      onPress={isGranted ? () => permissionService.openSettings().catch(showError) : requestAccess}
    />
  );
}
