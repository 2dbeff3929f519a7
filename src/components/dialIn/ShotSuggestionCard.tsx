import { useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Check from 'lucide-react-native/icons/check';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import Minimize2 from 'lucide-react-native/icons/minimize-2';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { useTranslation } from 'react-i18next';
import type {
  DialInAction,
  NumberedAttempt,
} from '../../../domain/dialIn/types';
import { useSaveShotToJournal } from '../../hooks/dialIn/useSaveShotToJournal';
import { useShotEntryId } from '../../hooks/dialIn/useShotEntryId';
import { useShotLabels } from '../../hooks/dialIn/useShotLabels';
import { Button } from '../ui/Button';
import { IconTile } from '../ui/IconTile';
import { AdviceCard } from './AdviceCard';
import { ShotGauges } from './ShotGauges';

const ACTION_ICONS: Record<DialInAction, LucideIcon> = {
  increaseYield: ArrowUp,
  decreaseYield: ArrowDown,
  grindFiner: Minimize2,
  grindCoarser: Maximize2,
  noChange: Check,
};

export function ShotSuggestionCard({ attempt }: { attempt: NumberedAttempt }) {
  const { t } = useTranslation('dialIn');
  const navigation = useNavigation();
  const saveAction = useSaveShotToJournal(attempt);
  const { action, title, explanation } =
    useShotLabels().describeSuggestion(attempt);
  const tone = action === 'noChange' ? 'tertiary' : 'primary';
  const entryId = useShotEntryId(attempt);

  return (
    <AdviceCard
      tone={tone}
      leading={
        <IconTile icon={ACTION_ICONS[action]} tone={tone} variant="filled" />
      }
      overline={t('afterShot', { number: attempt.shotNumber })}
      title={title}
      explanation={explanation}
    >
      <ShotGauges shot={attempt} />
      {attempt.taste === 'balanced' && entryId === null && (
        <Button
          label={t('saveToJournal')}
          icon={NotebookPen}
          tone={tone}
          isBusy={saveAction.isRunning}
          onPress={saveAction.run}
        />
      )}
      {entryId !== null && (
        <Button
          label={t('viewInJournal')}
          variant="outlined"
          tone={tone}
          onPress={() => navigation.navigate('BrewEntryDetail', { entryId })}
        />
      )}
    </AdviceCard>
  );
}
