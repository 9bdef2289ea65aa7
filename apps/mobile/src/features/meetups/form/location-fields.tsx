import { formatDecimalDegrees } from '@hiking/domain/rescue';
import MapPin from 'lucide-react-native/icons/map-pin';
import MountainIcon from 'lucide-react-native/icons/mountain';
import Route from 'lucide-react-native/icons/route';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useCatalogText } from '../../catalog/use-catalog-text';
import { MountainReliefImage } from '../../terrain/ReliefImage';
import { SelectField } from './SelectField';
import type { MeetupFormState } from './use-meetup-form';

interface LocationFieldProps {
  form: MeetupFormState;
  onPress: () => void;
}

export function MountainField({ form: { control, mountain }, onPress }: LocationFieldProps) {
  const { t } = useTranslation('meetups');
  const { formatMountainFigures, formatName } = useCatalogText();
  const { fieldState } = useController({ control, name: 'mountainId' });

  return (
    <SelectField
      icon={MountainIcon}
      label={t('form.mountain')}
      placeholder={t('form.chooseMountain')}
      value={mountain && formatName(mountain)}
      detail={mountain && formatMountainFigures(mountain, null)}
      banner={
        mountain && <MountainReliefImage mountain={mountain} size="hero" style={styles.banner} />
      }
      errorMessage={fieldState.invalid ? t('form.missingMountain') : undefined}
      onPress={onPress}
    />
  );
}

export function TrailField({ form: { trail, selectTrail }, onPress }: LocationFieldProps) {
  const { t } = useTranslation('meetups');
  const { formatName, formatTrailFigures } = useCatalogText();

  return (
    <SelectField
      icon={Route}
      label={t('form.trail')}
      placeholder={t('form.chooseTrail')}
      value={trail ? formatName(trail) : undefined}
      detail={trail ? formatTrailFigures(trail) : undefined}
      clearAction={{ label: t('form.clearTrail'), onPress: () => selectTrail(null) }}
      onPress={onPress}
    />
  );
}

export function PinField({ form: { control }, onPress }: LocationFieldProps) {
  const { t } = useTranslation('meetups');
  const { value, onChange } = useController({ control, name: 'meetingPosition' }).field;

  return (
    <SelectField
      icon={MapPin}
      label={t('form.pin')}
      placeholder={t('form.choosePin')}
      value={value ? formatDecimalDegrees(value) : undefined}
      clearAction={{ label: t('form.clearPin'), onPress: () => onChange(null) }}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({ banner: { height: 132 } });
