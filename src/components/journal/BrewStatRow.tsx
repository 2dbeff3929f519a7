import { upperFirst } from 'es-toolkit';
import type { BrewField } from '../../../domain/journal/entryChanges';
import { parseGrindSetting } from '../../../domain/journal/grindSetting';
import type { BrewSetup } from '../../../domain/journal/types';
import { useBrewLabels } from '../../hooks/journal/useBrewLabels';
import { StatRow } from '../ui/StatRow';

interface BrewStatRowProps {
  setup: BrewSetup;
  /** Fields without a recorded value are left out. */
  fields: BrewField[];
}

export function BrewStatRow({ setup, fields }: BrewStatRowProps) {
  const { formatField, getFieldLabel } = useBrewLabels();
  const grind = parseGrindSetting(setup.grindSetting);
  const stats = fields.flatMap(field => {
    if (field === 'grindSetting' && grind?.unit) {
      return { value: grind.numberText, label: upperFirst(grind.unit) };
    }
    const value = formatField(setup, field);
    return value === null
      ? []
      : { value, label: getFieldLabel(field, setup.method) };
  });
  return <StatRow stats={stats} />;
}
