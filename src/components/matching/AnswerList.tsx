import { useNavigation } from '@react-navigation/native';
import { upperFirst } from 'es-toolkit';
import Candy from 'lucide-react-native/icons/candy';
import Citrus from 'lucide-react-native/icons/citrus';
import Coffee from 'lucide-react-native/icons/coffee';
import Droplets from 'lucide-react-native/icons/droplets';
import Flame from 'lucide-react-native/icons/flame';
import Flower from 'lucide-react-native/icons/flower';
import { useTranslation } from 'react-i18next';
import { QUESTIONNAIRE_STEPS } from '../../../domain/matching/questionnaire';
import type { TasteAnswers } from '../../../domain/matching/types';
import { useAnswerSummaries } from '../../hooks/matching/useAnswerSummaries';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';

const STEP_ICONS = {
  acidity: Citrus,
  body: Droplets,
  sweetness: Candy,
  roast: Flame,
  methods: Coffee,
  notes: Flower,
};

/** One row for each step, which opens that step for editing. */
export function AnswerList({ answers }: { answers: TasteAnswers }) {
  const { t } = useTranslation('matching');
  const navigation = useNavigation();
  const summaries = useAnswerSummaries(answers);

  return (
    <ListGroup>
      {QUESTIONNAIRE_STEPS.map(step => (
        <ListRow
          key={step}
          icon={STEP_ICONS[step]}
          title={upperFirst(t(`attributes.${step}`))}
          subtitle={summaries[step] || t('profile.none')}
          onPress={() => navigation.navigate('Questionnaire', { step })}
        />
      ))}
    </ListGroup>
  );
}
