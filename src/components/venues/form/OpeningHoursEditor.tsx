import Copy from 'lucide-react-native/icons/copy';
import { useTranslation } from 'react-i18next';
import {
  copyDayToWeek,
  listDayIntervals,
  proposeDayIntervals,
  replaceDayIntervals,
} from '../../../../domain/venues/editOpeningHours';
import { WEEKDAYS } from '../../../../domain/venues/openingHours';
import type { OpeningInterval } from '../../../../domain/venues/types';
import { useOpeningHoursText } from '../../../hooks/venues/useOpeningHoursText';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Field } from '../../ui/Field';
import { DayHoursEditor } from './DayHoursEditor';

interface OpeningHoursEditorProps {
  value: OpeningInterval[];
  onChange: (openingHours: OpeningInterval[]) => void;
  error?: string;
}

export function OpeningHoursEditor({
  value,
  onChange,
  error,
}: OpeningHoursEditorProps) {
  const { t } = useTranslation('venues');
  const { formatWeekday } = useOpeningHoursText();
  const firstOpenWeekday = WEEKDAYS.find(
    weekday => listDayIntervals(value, weekday).length > 0,
  );

  return (
    <Field
      label={t('fields.openingHours')}
      hint={t('hours.hint')}
      error={error}
    >
      <Card padding="md" gap="none">
        {WEEKDAYS.map(weekday => (
          <DayHoursEditor
            key={weekday}
            weekday={weekday}
            intervals={listDayIntervals(value, weekday)}
            onOpen={() =>
              onChange(
                replaceDayIntervals(
                  value,
                  weekday,
                  proposeDayIntervals(value, weekday),
                ),
              )
            }
            onChange={intervals =>
              onChange(replaceDayIntervals(value, weekday, intervals))
            }
          />
        ))}
        {firstOpenWeekday !== undefined && (
          <Button
            variant="text"
            size="small"
            icon={Copy}
            label={t('hours.copyToAll', {
              weekday: formatWeekday(firstOpenWeekday),
            })}
            onPress={() => onChange(copyDayToWeek(value, firstOpenWeekday))}
          />
        )}
      </Card>
    </Field>
  );
}
