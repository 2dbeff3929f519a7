import { isEqual, sortBy } from 'es-toolkit';

interface IndexField {
  fieldPath: string;
  order?: string;
  arrayConfig?: string;
}

/** An element of `indexes` in `firestore.indexes.json`. */
export interface CompositeIndex {
  collectionGroup: string;
  queryScope: string;
  fields: IndexField[];
}

/** The Firestore emulator's `indexUsage` report. */
export interface IndexUsage {
  reports?: {
    index: { name: string; queryScope: string; fields: IndexField[] };
  }[];
}

/** Ids, flags, kinds and statuses: fields that no query sorts by or compares with a range. */
const EQUALITY_FIELD_PATTERN = /Id$|Kind$|^is[A-Z]|^status$/;

function parseUsage({ reports = [] }: IndexUsage): CompositeIndex[] {
  return reports.map(({ index: { name, queryScope, fields } }) => ({
    collectionGroup: name.replace(
      /^.*\/collectionGroups\/|\/indexes\/.*$/g,
      '',
    ),
    queryScope,
    fields: fields.filter(field => field.fieldPath !== '__name__'),
  }));
}

/**
 * Firestore serves an equality-only query from single-field indexes. The report lists a query's
 * equality fields by name and then its sort field, without marking which is which, so the name
 * of the last field decides.
 */
function isEqualityOnly({ fields }: CompositeIndex): boolean {
  const lastField = fields.at(-1);
  return (
    lastField?.arrayConfig !== undefined ||
    (lastField?.order === 'ASCENDING' &&
      EQUALITY_FIELD_PATTERN.test(lastField.fieldPath) &&
      isEqual(fields, sortBy(fields, ['fieldPath'])))
  );
}

/** Sorts the fields before the last, because the order of equality fields does not matter. */
function normalizeIndex({
  collectionGroup,
  queryScope,
  fields,
}: CompositeIndex): CompositeIndex {
  return {
    collectionGroup,
    queryScope,
    fields: [
      ...sortBy(fields.slice(0, -1), ['fieldPath']),
      ...fields.slice(-1),
    ],
  };
}

/** Returns the composite indexes that the queries of `usage` need and `declaredIndexes` lacks. */
export function findMissingIndexes(
  usage: IndexUsage,
  declaredIndexes: CompositeIndex[],
): CompositeIndex[] {
  const normalizedIndexes = declaredIndexes.map(normalizeIndex);
  return parseUsage(usage).filter(
    usedIndex =>
      !isEqualityOnly(usedIndex) &&
      !normalizedIndexes.some(index =>
        isEqual(index, normalizeIndex(usedIndex)),
      ),
  );
}
