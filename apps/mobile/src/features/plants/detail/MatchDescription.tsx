import {
  describeToxicity,
  getPlantFeatures,
  getPlantName,
  getToxicityText,
  joinSentences,
  listPlantTags,
  type PlantMatch,
} from '@hiking/domain/plant';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Square from 'lucide-react-native/icons/square';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { useTranslation } from 'react-i18next';
import {
  Column,
  IconButton,
  Notice,
  Row,
  Tag,
  Text,
  useAnnouncement,
  useHasLargeText,
} from '../../../ui';
import { usePreferences } from '../../preferences/use-preferences';
import { useSpeech } from '../../speech/use-speech';
import { ScientificName } from '../ScientificName';
import { ToxicityCard } from './ToxicityCard';

function ListenButton({ text }: { text: string }) {
  const { t } = useTranslation('plants');
  const { isSpeaking, speakText, stopSpeaking } = useSpeech();
  return (
    <IconButton
      variant="accent"
      size="large"
      icon={isSpeaking ? Square : Volume2}
      label={t(isSpeaking ? 'actions.stopListening' : 'actions.listen')}
      onPress={isSpeaking ? stopSpeaking : () => speakText(text)}
    />
  );
}

/** The text comes from the bundled notes, so it follows the app's language without a connection. */
export function MatchDescription({ match, customName }: { match: PlantMatch; customName: string }) {
  const { t } = useTranslation('plants');
  const { language } = usePreferences();
  const kind = match.isSample ? 'sample' : match.taxonRank;
  const name = getPlantName(match, language);
  const features = getPlantFeatures(match, language);
  const tags = listPlantTags(match, language);
  const headline = t(`match.${kind}.withName`, { name });
  // Large text would push the warning off the screen, so it then precedes the description.
  const isToxicityFirst = useHasLargeText();
  const toxicityCard = <ToxicityCard toxicity={describeToxicity(match, language)} />;
  useAnnouncement(headline);

  return (
    <>
      <Row gap="md">
        <Column flex={1} gap="xxs">
          <Tag
            tone={match.isSample ? 'warning' : 'success'}
            label={customName === '' ? t(`match.${kind}.label`) : headline}
          />
          <Text role="heading" variant="title">
            {customName || name}
          </Text>
          {name !== match.species && <ScientificName name={match.species} />}
        </Column>
        <ListenButton
          text={joinSentences([headline, features, getToxicityText(match, language)], language)}
        />
      </Row>
      {match.isSample && (
        <Notice icon={FlaskConical} tone="warning" message={t('match.sample.explanation')} />
      )}
      {isToxicityFirst && toxicityCard}
      <Column gap="md">
        <Text weight="medium">{features}</Text>
        {kind === 'genus' && (
          <Text variant="label" color="textSecondary">
            {t('match.genus.explanation')}
          </Text>
        )}
        {tags.length > 0 && (
          <Row gap="sm" canWrap>
            {tags.map((tag) => (
              <Tag key={tag} label={tag} />
            ))}
          </Row>
        )}
      </Column>
      {!isToxicityFirst && toxicityCard}
    </>
  );
}
