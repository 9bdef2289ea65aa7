import { useStore } from 'zustand';
import type { PermissionName, PermissionStatus } from '../../src/platform/permission-service';
import { fontScaleStore } from '../device/font-scale';
import type { Simulator } from '../simulator';
import { CheckboxControl, SelectControl } from './controls';

const PERMISSION_NAMES: PermissionName[] = ['location', 'notifications', 'camera'];
const PERMISSION_STATUSES: PermissionStatus[] = ['requestable', 'granted', 'blocked'];
const LOCATION_STATUSES: PermissionStatus[] = [...PERMISSION_STATUSES, 'approximate'];

export function DeviceSection({ simulator }: { simulator: Simulator }) {
  const { deviceInfo, locationProvider, network, permissionService } = simulator;
  const { isOnline } = useStore(network.store);
  const { accM, isEnabled } = useStore(locationProvider.store);
  const { batteryPercent, regionCode } = useStore(deviceInfo.store);
  const statusByPermission = useStore(permissionService.store);

  return (
    <section>
      <h2>Device</h2>
      <CheckboxControl
        label="Offline"
        isChecked={!isOnline}
        onChange={(isOffline) => network.setOnline(!isOffline)}
      />
      <CheckboxControl
        label="GPS switched off"
        isChecked={!isEnabled}
        onChange={(isDisabled) => locationProvider.store.setState({ isEnabled: !isDisabled })}
      />
      <SelectControl
        label="GPS accuracy"
        value={accM}
        options={[6, 10, 30, 50, 120]}
        unit=" m"
        onChange={(value) => locationProvider.store.setState({ accM: value })}
      />
      <SelectControl
        label="Battery"
        value={batteryPercent}
        options={[80, 20, 9]}
        unit="%"
        onChange={(value) => deviceInfo.store.setState({ batteryPercent: value })}
      />
      <SelectControl
        label="Region"
        value={regionCode}
        options={['KR', 'JP', 'US', 'AD']}
        onChange={(value) => deviceInfo.store.setState({ regionCode: value })}
      />
      <SelectControl
        label="Text size (relaunches)"
        value={fontScaleStore.getState().fontScale}
        options={[1, 1.3, 1.5, 2]}
        unit="×"
        onChange={(fontScale) => {
          fontScaleStore.setState({ fontScale });
          window.parent.location.reload();
        }}
      />
      {PERMISSION_NAMES.map((name) => (
        <SelectControl
          key={name}
          label={`Permission: ${name}`}
          value={statusByPermission[name]}
          options={name === 'location' ? LOCATION_STATUSES : PERMISSION_STATUSES}
          onChange={(status) => permissionService.setStatus(name, status)}
        />
      ))}
    </section>
  );
}
