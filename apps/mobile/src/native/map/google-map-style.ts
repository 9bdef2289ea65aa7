import type { MapStyleElement } from 'react-native-maps';

/** Android applies `userInterfaceStyle` only at creation, whereas a style can change at any time. */
export const GOOGLE_MAP_STYLES: Record<'light' | 'dark', MapStyleElement[]> = {
  light: [{ featureType: 'poi.business', stylers: [{ visibility: 'off' }] }],
  dark: [
    { elementType: 'geometry', stylers: [{ color: '#1b241f' }] },
    { elementType: 'labels.icon', stylers: [{ visibility: 'off' }] },
    { elementType: 'labels.text.fill', stylers: [{ color: '#a9b6ad' }] },
    { elementType: 'labels.text.stroke', stylers: [{ color: '#101613' }] },
    {
      featureType: 'administrative',
      elementType: 'geometry.stroke',
      stylers: [{ color: '#55635a' }],
    },
    { featureType: 'poi.business', stylers: [{ visibility: 'off' }] },
    { featureType: 'poi.park', elementType: 'geometry', stylers: [{ color: '#1f3327' }] },
    { featureType: 'road', elementType: 'geometry', stylers: [{ color: '#39443d' }] },
    { featureType: 'water', elementType: 'geometry', stylers: [{ color: '#132833' }] },
  ],
};
