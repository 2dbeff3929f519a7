import { useNavigation } from '@react-navigation/native';
import { upperFirst } from 'es-toolkit';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { SENSORY_AXES } from '../../../domain/beans/types';
import {
  NOTE_LIST_NAMES,
  type QuestionnaireStep,
} from '../../../domain/matching/questionnaire';
import type { TasteAnswers } from '../../../domain/matching/types';
import { useBeanLabels } from '../../hooks/beans/useBeanLabels';
import { useMatchText } from '../../hooks/matching/useMatchText';
import { BrewMethodTile } from '../artwork/BrewMethodTile';
import { RoastSample } from '../artwork/RoastSample';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Row';
import { IntensityTile } from './IntensityTile';
import { NoteListTags } from './NoteListTags';

const ARTWORK_SIZE = 36;

/** Fits the longest descriptor of any language beside its artwork. */
const MIN_HALF_CARD_WIDTH = 170;

/** One card for each step, which opens that step for editing. */
export function AnswerCards({ answers }: { answers: TasteAnswers }) {
  const { t } = useTranslation(['matching', 'brewing']);
  const { describeTaste } = useMatchText();
  const { getRoastName } = useBeanLabels();

  return (
    <Row align="stretch" isWrapping>
      {SENSORY_AXES.map(axis => (
        <AnswerCard key={axis} step={axis}>
          <Answer label={describeTaste(answers, [axis])}>
            <IntensityTile
              axis={axis}
              intensity={answers[axis]}
              size={ARTWORK_SIZE}
            />
          </Answer>
        </AnswerCard>
      ))}
      <AnswerCard step="roast">
        <Answer label={getRoastName(answers.roast)}>
          <RoastSample roast={answers.roast} size={ARTWORK_SIZE} />
        </Answer>
      </AnswerCard>
      <AnswerCard step="methods" isFullWidth>
        <Row gap="md" isWrapping>
          {answers.methods.map(method => (
            <Answer key={method} label={t(`brewing:methods.${method}`)}>
              <BrewMethodTile method={method} size={ARTWORK_SIZE} />
            </Answer>
          ))}
          {answers.methods.length === 0 && (
            <AppText isMuted>{t('profile.none')}</AppText>
          )}
        </Row>
      </AnswerCard>
      <AnswerCard step="notes" isFullWidth>
        {NOTE_LIST_NAMES.map(name => (
          <NoteListTags key={name} listName={name} notes={answers[name]} />
        ))}
      </AnswerCard>
    </Row>
  );
}

interface AnswerCardProps {
  step: QuestionnaireStep;
  isFullWidth?: boolean;
  children: ReactNode;
}

function AnswerCard({ step, isFullWidth, children }: AnswerCardProps) {
  const { t } = useTranslation('matching');
  const navigation = useNavigation();
  const { fontScale } = useWindowDimensions();
  const flexBasis = isFullWidth ? '100%' : MIN_HALF_CARD_WIDTH * fontScale;

  return (
    <Card
      padding="md"
      gap="sm"
      onPress={() => navigation.navigate('Questionnaire', { step })}
      style={[styles.card, { flexBasis }]}
    >
      <Row justify="space-between">
        <AppText variant="overline">
          {upperFirst(t(`attributes.${step}`))}
        </AppText>
        <Icon icon={ChevronRight} size={16} isMuted />
      </Row>
      {children}
    </Card>
  );
}

function Answer({ label, children }: { label: string; children: ReactNode }) {
  return (
    <Row>
      {children}
      <AppText variant="labelLarge">{label}</AppText>
    </Row>
  );
}

const styles = StyleSheet.create({ card: { flexGrow: 1, flexShrink: 1 } });
