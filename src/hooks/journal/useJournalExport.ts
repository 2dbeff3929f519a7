import { useTranslation } from 'react-i18next';
import { getDeviceLocalDate } from '../../../domain/journal/buildBrewEntry';
import { buildJournalCsv } from '../../../domain/journal/journalCsv';
import { useServices } from '../../context/ServicesContext';
import { AppError } from '../../utils/errors';
import { useAction } from '../useAction';
import { useBrewLabels } from './useBrewLabels';
import type { Journal } from './useJournal';

/** Shares the whole journal as a CSV file. */
export function useJournalExport({ entries, isComplete }: Journal) {
  const { t } = useTranslation('journal');
  const { share } = useServices();
  const { getMethodLabel } = useBrewLabels();

  return useAction(async () => {
    if (!isComplete) {
      throw new AppError('journalIncomplete');
    }
    const columnLabels = {
      ...t('fields', { returnObjects: true }),
      ...t('export.columns', { returnObjects: true }),
    };
    await share.shareTextFile({
      fileName: `peaberry-journal-${getDeviceLocalDate(Date.now())}.csv`,
      mimeType: 'text/csv',
      content: buildJournalCsv(entries, {
        getColumnLabel: column => columnLabels[column],
        getMethodLabel,
      }),
    });
  });
}
