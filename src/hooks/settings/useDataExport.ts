import { fetchAccountData } from '../../api/settings';
import { useServices } from '../../context/ServicesContext';
import { useAppSelector } from '../../store/hooks';
import { selectPendingWrites } from '../../store/writeQueue/writeQueueSlice';
import { useServerCall } from '../data/useServerCall';
import { useAction, type Action } from '../useAction';

/** Shares all of the user's data as JSON, with ISO times and an address for each photo. */
export function useDataExport(): Action<[]> {
  const { share, media } = useServices();
  const fetchData = useServerCall(fetchAccountData);
  const unsentChanges = useAppSelector(selectPendingWrites);

  function formatValue(fieldName: string, value: unknown): unknown {
    if (typeof value === 'number' && fieldName.endsWith('At')) {
      return new Date(value).toISOString();
    }
    return typeof value === 'string' && fieldName === 'photoUrl'
      ? media.resolveUri(value)
      : value;
  }

  return useAction(async () => {
    const content = JSON.stringify(
      { ...(await fetchData()), unsentChanges },
      formatValue,
      2,
    );
    await share.shareTextFile({
      fileName: 'peaberry-data.json',
      mimeType: 'application/json',
      content,
    });
  });
}
