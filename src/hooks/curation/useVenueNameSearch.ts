import { skipToken } from '@reduxjs/toolkit/query';
import { useState } from 'react';
import { getNameSearchPrefix } from '../../../domain/venues/queryFields';
import { useGetVenuesByNameQuery } from '../../store/venues/venuesApi';
import { useStoredRead } from '../data/useStoredRead';
import { useDebouncedValue } from '../time/useDebouncedValue';

const DEBOUNCE_DELAY_MS = 300;

/** `resource` is undefined until the search text has a letter. */
export function useVenueNameSearch() {
  const [searchText, setSearchText] = useState('');
  const namePrefix = useDebouncedValue(
    getNameSearchPrefix(searchText),
    DEBOUNCE_DELAY_MS,
  );
  const resource = useStoredRead(
    useGetVenuesByNameQuery(namePrefix ?? skipToken),
  );

  return {
    searchText,
    changeSearchText: setSearchText,
    resource: namePrefix === undefined ? undefined : resource,
  };
}
