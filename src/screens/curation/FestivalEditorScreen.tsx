import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Coordinates } from '../../../domain/shared/coordinates';
import { CuratorGate } from '../../components/curation/CuratorGate';
import { FestivalForm } from '../../components/curation/FestivalForm';
import { PinStep } from '../../components/map/PinStep';
import type { ScreenProps } from '../../navigation/types';

/** A new festival starts with its pin, which selects the city and the time zone. */
export function FestivalEditorScreen({ route }: ScreenProps<'FestivalEditor'>) {
  const { event } = route.params;
  const { t } = useTranslation(['curation', 'venues']);
  const [position, setPosition] = useState<Coordinates | undefined>(event);

  return (
    <CuratorGate>
      {position ? (
        <FestivalForm event={event} initialPosition={position} />
      ) : (
        <PinStep
          title={t('festivals.add')}
          confirmLabel={t('venues:suggest.confirmPin')}
          onConfirm={setPosition}
        />
      )}
    </CuratorGate>
  );
}
