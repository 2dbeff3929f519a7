import { union } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import type { Bean } from '../../../../domain/beans/types';
import {
  BREW_METHODS,
  type BrewMethod,
} from '../../../../domain/brewing/brewMethods';
import type { Venue } from '../../../../domain/venues/types';
import { BrewMethodTile } from '../../artwork/BrewMethodTile';
import { OptionSheet } from '../../ui/OptionSheet';

interface BarMethodSheetProps {
  venue: Venue;
  /** The sheet is open while this is set. */
  bean: Bean | undefined;
  onSelect: (bean: Bean, method: BrewMethod) => void;
  onClose: () => void;
}

/** Lists the venue's own brew methods first. */
export function BarMethodSheet({
  venue,
  bean,
  onSelect,
  onClose,
}: BarMethodSheetProps) {
  const { t } = useTranslation(['business', 'brewing']);

  return (
    bean && (
      <OptionSheet
        isOpen
        onClose={onClose}
        title={t('bar.method')}
        options={union(venue.brewMethods, BREW_METHODS).map(method => ({
          value: method,
          label: t(`brewing:methods.${method}`),
          leading: <BrewMethodTile method={method} size={40} />,
        }))}
        value={undefined}
        onSelect={method => onSelect(bean, method)}
      />
    )
  );
}
