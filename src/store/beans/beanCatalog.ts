import { createSelector } from '@reduxjs/toolkit';
import { isFlavorNote } from '../../../domain/beans/flavorNotes';
import type { AnyBean, Bean, PersonalBean } from '../../../domain/beans/types';
import { sortByText } from '../../../domain/shared/sortByText';
import type { SyncedCollection } from '../sync/partitions';
import { selectSyncedDocuments } from '../sync/selectSyncedDocuments';
import type { RootState } from '../types';

export const CATALOG_BEANS: SyncedCollection<Bean> = {
  name: 'beans',
  isPrivate: false,
};

export const PERSONAL_BEANS: SyncedCollection<PersonalBean> = {
  name: 'personalBeans',
  isPrivate: true,
};

/** A newer version of the app may have written notes that this one lacks. */
function dropUnknownNotes(bean: AnyBean): AnyBean {
  const notes = bean.notes.filter(isFlavorNote);
  return notes.length === bean.notes.length ? bean : { ...bean, notes };
}

/** Selects the catalog and the user's personal beans, ordered by name. */
export const selectBeans = createSelector(
  (state: RootState) => selectSyncedDocuments(state, CATALOG_BEANS),
  (state: RootState) => selectSyncedDocuments(state, PERSONAL_BEANS),
  (catalogBeans, personalBeans): AnyBean[] =>
    sortByText([...catalogBeans, ...personalBeans], bean => bean.name).map(
      dropUnknownNotes,
    ),
);

export const selectBeansById = createSelector(
  selectBeans,
  (beans): ReadonlyMap<string, AnyBean> =>
    new Map(beans.map(bean => [bean.id, bean])),
);
