import CircleDot from 'lucide-react-native/icons/circle-dot';
import MapIcon from 'lucide-react-native/icons/map';
import Route from 'lucide-react-native/icons/route';
import { SettingsScreen } from '../features/settings/SettingsScreen';
import { HikeScreen } from '../features/recording/HikeScreen';

export const TABS = [
  { name: 'Map', labelKey: 'navigation.map', icon: MapIcon, component: SettingsScreen },
  { name: 'Records', labelKey: 'navigation.records', icon: Route, component: SettingsScreen },
  { name: 'Hike', labelKey: 'navigation.hike', icon: CircleDot, component: HikeScreen },
] as const;
