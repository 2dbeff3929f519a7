import { Trans } from 'react-i18next';
import type { BeanMatch } from '../../hooks/matching/useBeanMatch';
import { useMatchText } from '../../hooks/matching/useMatchText';
import { AppText } from '../ui/AppText';
import { RICH_TEXT_COMPONENTS } from '../ui/RichText';

/** The full "why" of a match: the closest attributes, then the shared notes. */
export function MatchReason({
  match: { bean, explanation },
}: {
  match: BeanMatch;
}) {
  const { describeFit, formatNotes } = useMatchText();
  const { sharedNotes, sharedNoteSource } = explanation;

  return (
    <AppText>
      {describeFit(bean, explanation)}{' '}
      {sharedNotes.length > 0 && (
        <Trans
          ns="matching"
          i18nKey={`why.sharedWith.${sharedNoteSource}`}
          values={{ notes: formatNotes(sharedNotes) }}
          components={RICH_TEXT_COMPONENTS}
        />
      )}
    </AppText>
  );
}
