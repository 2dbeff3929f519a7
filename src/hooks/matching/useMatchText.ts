import { compact, upperFirst } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import type { FlavorNote } from '../../../domain/beans/flavorNotes';
import {
  SENSORY_AXES,
  type SensoryAxis,
  type TasteAttributes,
} from '../../../domain/beans/types';
import type { MatchExplanation } from '../../../domain/matching/explainMatch';
import { useFormatters } from '../i18n/useFormatters';

/** Returns functions that put tastes and match explanations into words. */
export function useMatchText() {
  const { t } = useTranslation(['matching', 'flavors']);
  const { formatList } = useFormatters();

  /** `Juicy, light and sweet` */
  function describeTaste(
    taste: TasteAttributes,
    axes: readonly SensoryAxis[] = SENSORY_AXES,
  ): string {
    const descriptors = axes.map(axis =>
      t(`descriptors.${axis}.${taste[axis]}`),
    );
    return upperFirst(formatList(descriptors));
  }

  function formatNotes(notes: FlavorNote[]): string {
    return formatList(notes.map(note => t(`flavors:notes.${note}`)));
  }

  /** `Your kind of acidity and sweetness.` */
  function describeClosestAttributes({
    fit,
    closestAttributes,
  }: MatchExplanation): string {
    const attributes = formatList(
      closestAttributes.map(attribute => t(`attributes.${attribute}`)),
    );
    return upperFirst(t(`why.${fit}`, { attributes }));
  }

  /** `Juicy and sweet, as you like it.` A weaker fit, or one in roast, only names the attributes. */
  function describeFit(
    bean: TasteAttributes,
    explanation: MatchExplanation,
  ): string {
    const { fit, closestAttributes } = explanation;
    const axes = closestAttributes.filter(attribute => attribute !== 'roast');
    const hasOnlyAxes = axes.length === closestAttributes.length;
    return hasOnlyAxes && (fit === 'exact' || fit === 'close')
      ? t(`why.${fit}Descriptors`, {
          descriptors: describeTaste(bean, axes),
        })
      : describeClosestAttributes(explanation);
  }

  /** The short form, for a list row. */
  function summarizeMatch(explanation: MatchExplanation): string {
    const { sharedNotes } = explanation;
    return compact([
      describeClosestAttributes(explanation),
      sharedNotes.length > 0 &&
        t('why.shares', { notes: formatNotes(sharedNotes) }),
    ]).join(' ');
  }

  return { describeTaste, formatNotes, describeFit, summarizeMatch };
}
