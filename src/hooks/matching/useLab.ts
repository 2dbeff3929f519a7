import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import {
  EMPTY_BEAN_FILTERS,
  filterBeans,
} from '../../../domain/beans/filterBeans';
import { CATALOG_BEANS } from '../../store/beans/beanCatalog';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectBeansByScore } from '../../store/matching/selectors';
import { syncCollectionIfDue } from '../../store/sync/syncCollection';
import { useBeanCatalog } from '../beans/useBeanCatalog';
import { useBeanSearch } from '../beans/useBeanSearch';
import { useBeanMatch } from './useBeanMatch';
import { useLabView } from './useLabView';
import { useTasteProfile } from './useTasteProfile';

export type Lab = ReturnType<typeof useLab>;

export function useLab() {
  const dispatch = useAppDispatch();
  const { profile, isOn, resource } = useTasteProfile();
  const { beans: allBeans } = useBeanCatalog();
  const beansByScore = useAppSelector(selectBeansByScore);
  const { view, setView, detailsByBeanId, viewResource } = useLabView();
  const [query, setQuery] = useState('');
  const [isSearchOpen, setIsSearchOpen] = useState(false);
  const [manualFilters, setFilters] = useState(EMPTY_BEAN_FILTERS);

  useFocusEffect(
    useCallback(() => {
      dispatch(syncCollectionIfDue(CATALOG_BEANS));
    }, [dispatch]),
  );

  const filters = isOn ? EMPTY_BEAN_FILTERS : manualFilters;
  const isSearchVisible = !isOn || isSearchOpen || query !== '';
  const bestMatch = useBeanMatch(
    isSearchVisible ? null : (beansByScore[0] ?? null),
  );
  const featuredBeanId = view === 'all' ? bestMatch?.bean.id : undefined;

  const filteredBeans = useMemo(
    () =>
      filterBeans(
        allBeans.filter(bean => detailsByBeanId?.has(bean.id) ?? true),
        filters,
      ),
    [allBeans, detailsByBeanId, filters],
  );
  const results = useBeanSearch(filteredBeans, query);

  const beans = useMemo(() => {
    if (!isOn) {
      return results;
    }
    const resultIds = new Set(results.map(bean => bean.id));
    return beansByScore.filter(
      ({ id }) => resultIds.has(id) && id !== featuredBeanId,
    );
  }, [isOn, results, beansByScore, featuredBeanId]);
  const resultCount = beans.length + (featuredBeanId ? 1 : 0);

  return {
    resource,
    viewResource: viewResource ?? resource,
    profile,
    isOn,
    hasBeans: allBeans.length > 0,
    bestMatch,
    /** The rows. The view of all beans does not repeat the best match. */
    beans,
    detailsByBeanId,
    resultCount,
    /** The number of results that an excluded note hides. */
    hiddenCount: results.length - resultCount,
    view,
    setView,
    query,
    setQuery,
    isSearchVisible,
    filters,
    setFilters,
    isFiltered:
      query.trim() !== '' ||
      Object.values(filters).some(values => values.length > 0),
    async refresh() {
      await Promise.all([resource.refresh(), viewResource?.refresh()]);
    },
    toggleSearch() {
      setIsSearchOpen(!isSearchVisible);
      setQuery('');
    },
    clearFilters() {
      setFilters(EMPTY_BEAN_FILTERS);
      setQuery('');
    },
  };
}
