import type { WeatherCondition } from '@hiking/domain/weather';
import Cloud from 'lucide-react-native/icons/cloud';
import CloudDrizzle from 'lucide-react-native/icons/cloud-drizzle';
import CloudFog from 'lucide-react-native/icons/cloud-fog';
import CloudHail from 'lucide-react-native/icons/cloud-hail';
import CloudLightning from 'lucide-react-native/icons/cloud-lightning';
import CloudMoon from 'lucide-react-native/icons/cloud-moon';
import CloudRain from 'lucide-react-native/icons/cloud-rain';
import CloudRainWind from 'lucide-react-native/icons/cloud-rain-wind';
import CloudSnow from 'lucide-react-native/icons/cloud-snow';
import CloudSun from 'lucide-react-native/icons/cloud-sun';
import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';
import { Icon, type ColorName, type IconComponent } from '../../ui';

interface Appearance {
  icon: IconComponent;
  color: ColorName;
}

const DAY_APPEARANCES: Record<WeatherCondition, Appearance> = {
  clear: { icon: Sun, color: 'weatherSun' },
  partlyCloudy: { icon: CloudSun, color: 'weatherSun' },
  cloudy: { icon: Cloud, color: 'weatherCloud' },
  fog: { icon: CloudFog, color: 'weatherCloud' },
  lightRain: { icon: CloudDrizzle, color: 'weatherCloud' },
  rain: { icon: CloudRain, color: 'weatherCloud' },
  heavyRain: { icon: CloudRainWind, color: 'route' },
  sleet: { icon: CloudHail, color: 'weatherCloud' },
  snow: { icon: CloudSnow, color: 'weatherCloud' },
  thunderstorm: { icon: CloudLightning, color: 'danger' },
};

const NIGHT_APPEARANCES: Record<WeatherCondition, Appearance> = {
  ...DAY_APPEARANCES,
  clear: { icon: Moon, color: 'weatherCloud' },
  partlyCloudy: { icon: CloudMoon, color: 'weatherCloud' },
};

interface ConditionIconProps {
  condition: WeatherCondition;
  isNight?: boolean;
  size?: number;
}

export function ConditionIcon({ condition, isNight, size = 22 }: ConditionIconProps) {
  const appearances = isNight ? NIGHT_APPEARANCES : DAY_APPEARANCES;
  return <Icon {...appearances[condition]} size={size} />;
}
