import ExternalLink from 'lucide-react-native/icons/external-link';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../platform/services-context';
import { Icon, ListGroup, ListRow, Notice, Screen, useOverlays } from '../../ui';

const SOURCES = [
  {
    id: 'openStreetMap',
    name: '© OpenStreetMap contributors',
    url: 'https://www.openstreetmap.org/copyright',
  },
  {
    id: 'elevation',
    name: 'NASA SRTM · Terrain Tiles',
    url: 'https://registry.opendata.aws/terrain-tiles/',
  },
  { id: 'peaks', name: 'Wikidata', url: 'https://www.wikidata.org/' },
  { id: 'peaks', name: 'Open Peaks', url: 'https://github.com/open-peaks/data' },
  { id: 'geoNames', name: 'GeoNames', url: 'https://www.geonames.org/' },
  { id: 'korea', name: '산림청 · 국립공원공단', url: 'https://www.data.go.kr/' },
  { id: 'japan', name: '国土地理院', url: 'https://www.gsi.go.jp/' },
  { id: 'japanLocalities', name: '日本郵便', url: 'https://www.post.japanpost.jp/zipcode/' },
  {
    id: 'timeZones',
    name: 'Timezone Boundary Builder',
    url: 'https://github.com/evansiroky/timezone-boundary-builder',
  },
  {
    id: 'countries',
    name: 'country-coder · Unicode CLDR',
    url: 'https://github.com/rapideditor/country-coder',
  },
  {
    id: 'earthModels',
    name: 'NGA EGM96 · NOAA World Magnetic Model',
    url: 'https://earth-info.nga.mil/',
  },
  { id: 'weather', name: 'MET Norway', url: 'https://api.met.no/' },
  {
    id: 'plantModel',
    name: 'Google AIY · iNaturalist',
    url: 'https://www.kaggle.com/models/google/aiy/tfLite/vision-classifier-plants-v1/3',
  },
  { id: 'font', name: 'Pretendard', url: 'https://github.com/orioncactus/pretendard' },
  { id: 'icons', name: 'Lucide', url: 'https://lucide.dev/license' },
] as const;

export function DataCreditsScreen() {
  const { t } = useTranslation('settings');
  const { externalApps } = useServices();
  const { showError } = useOverlays();

  return (
    <Screen title={t('credits.title')}>
      <Notice icon={TriangleAlert} tone="warning" message={t('credits.coverage')} />
      <ListGroup>
        {SOURCES.map(({ id, name, url }) => (
          <ListRow
            key={name}
            title={name}
            subtitle={t(`credits.sources.${id}`)}
            trailing={<Icon icon={ExternalLink} size={18} color="textSecondary" />}
            hasChevron={false}
            onPress={() => externalApps.openWebPage(url).catch(showError)}
          />
        ))}
      </ListGroup>
    </Screen>
  );
}
