import { getPlantName } from '@hiking/domain/plant';
import { useTranslation } from 'react-i18next';
import { usePreferences } from '../preferences/use-preferences';
import type { LocalPlant } from './storage/tables';

/** Returns a function that gives the user's name for a plant, else the matched name. */
export function useGetPlantTitle(): (plant: LocalPlant) => string {
  const { t } = useTranslation('plants');
  const { language } = usePreferences();
  return ({ customName, identification }) => {
    if (customName !== '') return customName;
    return identification === null ? t('unnamed') : getPlantName(identification, language);
  };
}
