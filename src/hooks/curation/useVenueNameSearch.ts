import { skipToken } from '@reduxjs/toolkit/query';
import { debounce } from 'es-toolkit';
import { useEffect, useMemo, useState } from 'react';
import { getNameSearchPrefix } from '../../../domain/venues/queryFields';
import { useGetVenuesByNameQuery } from '../../store/venues/venuesApi';
import { useStoredRead } from '../data/useStoredRead';

const SEARCH_DELAY_MS = 300;

/** `resource` is undefined until the search text has a letter. */
export function useVenueNameSearch() {
  const [searchText, setSearchText] = useState('');
  const [namePrefix, setNamePrefix] = useState<string>();
  const scheduleSearch = useMemo(
    () => debounce(setNamePrefix, SEARCH_DELAY_MS),
    [],
  );
  const resource = useStoredRead(
    useGetVenuesByNameQuery(namePrefix ?? skipToken),
  );

  useEffect(() => scheduleSearch.cancel, [scheduleSearch]);

  return {
    searchText,
    changeSearchText(text: string) {
      setSearchText(text);
      scheduleSearch(getNameSearchPrefix(text));
    },
    resource: namePrefix === undefined ? undefined : resource,
  };
}
