import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { HeroScreen, Touchable } from '../../../ui';
import { CachedPhoto, PhotoViewer } from '../../photos';
import type { LocalPlant } from '../storage/tables';
import { useGetPlantTitle } from '../use-plant-title';
import { MatchDescription } from './MatchDescription';
import { ScanProgress, ScanStatus } from './ScanStatus';

/** The status bar, the footer and a typical result, so that the disclaimer needs no scrolling. */
const RESERVED_HEIGHT = 550;
const MIN_HERO_HEIGHT = 120;

interface PlantLayoutProps {
  plant: LocalPlant;
  leading?: ReactNode;
  actions: ReactNode;
  footer: ReactNode;
  /** Follows the result. */
  children?: ReactNode;
}

function PlantPhoto({ plantId, title }: { plantId: string; title: string }) {
  const { t } = useTranslation('plants');
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  const photo = { id: plantId };
  return (
    <>
      <Touchable
        aria-label={t('actions.viewPhoto')}
        onPress={() => setIsViewerOpen(true)}
        style={StyleSheet.absoluteFill}
      >
        <CachedPhoto photo={photo} label={title} style={StyleSheet.absoluteFill} />
      </Touchable>
      {isViewerOpen && (
        <PhotoViewer
          photos={[photo]}
          initialIndex={0}
          getCaption={() => title}
          onClose={() => setIsViewerOpen(false)}
        />
      )}
    </>
  );
}

function ScanResult({ plant }: { plant: LocalPlant }) {
  if (plant.status === 'identified') {
    return <MatchDescription match={plant.identification} customName={plant.customName} />;
  }
  return plant.status === 'identifying' ? <ScanProgress /> : <ScanStatus status={plant.status} />;
}

/** The photo of a plant, followed by the result of its scan. */
export function PlantLayout({ plant, children, ...screenProps }: PlantLayoutProps) {
  const { height: windowHeight } = useWindowDimensions();
  const title = useGetPlantTitle()(plant);
  return (
    <HeroScreen
      title={title}
      hero={<PlantPhoto plantId={plant.id} title={title} />}
      heroHeight={Math.max(MIN_HERO_HEIGHT, windowHeight - RESERVED_HEIGHT)}
      {...screenProps}
    >
      <ScanResult plant={plant} />
      {children}
    </HeroScreen>
  );
}
