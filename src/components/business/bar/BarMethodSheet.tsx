import { union } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import type { Bean } from '../../../../domain/beans/types';
import {
  BREW_METHODS,
  type BrewMethod,
} from '../../../../domain/brewing/brewMethods';
import type { Venue } from '../../../../domain/venues/types';
import { BeanArtwork } from '../../beans/BeanArtwork';
import { GearOption } from '../../recipes/GearOption';
import { Card } from '../../ui/Card';
import { ChipRow } from '../../ui/ChipRow';
import { Row } from '../../ui/Row';
import { Sheet } from '../../ui/Sheet';
import { TitleBlock } from '../../ui/TitleBlock';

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
      <Sheet isOpen onClose={onClose} title={t('bar.method')}>
        <Card tone="primary" padding="md">
          <Row gap="md">
            <BeanArtwork bean={bean} width={40} />
            <TitleBlock title={bean.name} subtitle={bean.roasterName} />
          </Row>
        </Card>
        <ChipRow isWrapping>
          {union(venue.brewMethods, BREW_METHODS).map(method => (
            <GearOption
              key={method}
              label={t(`brewing:methods.${method}`)}
              method={method}
              role="radio"
              isSelected={false}
              isInGrid
              onPress={() => {
                onClose();
                onSelect(bean, method);
              }}
            />
          ))}
        </ChipRow>
      </Sheet>
    )
  );
}
