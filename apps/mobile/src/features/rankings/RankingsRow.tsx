import { useNavigation } from '@react-navigation/native';
import Trophy from 'lucide-react-native/icons/trophy';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../ui';
import { useRanking } from './use-ranking';
import { useRankingText } from './use-ranking-text';

/** Opens Rankings, and shows the user's position by this month's distance. */
export function RankingsRow({ refreshKey }: { refreshKey: number }) {
  const { t } = useTranslation('rankings');
  const navigation = useNavigation();
  const ranking = useRanking('thisMonth', 'distance', refreshKey).data;
  const { formatOwnPosition } = useRankingText('distance');

  return (
    <ListRow
      icon={Trophy}
      title={t('title')}
      subtitle={
        ranking?.own ? `${t('periods.thisMonth')} · ${formatOwnPosition(ranking)}` : t('summary')
      }
      onPress={() => navigation.navigate('Rankings')}
    />
  );
}
