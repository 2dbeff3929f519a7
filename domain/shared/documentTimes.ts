/**
 * Domain types hold times as epoch milliseconds in fields whose name ends in `At`.
 * Firestore holds them as Timestamps. The app and the functions convert with these two functions.
 */
import { isPlainObject, mapValues } from 'es-toolkit';

export type DocumentFields = Record<string, unknown>;

function isTimestamp(value: unknown): value is { toMillis(): number } {
  return typeof value === 'object' && value !== null && 'toMillis' in value;
}

function decodeValue(value: unknown): unknown {
  if (isTimestamp(value)) {
    return Math.floor(value.toMillis());
  }
  if (Array.isArray(value)) {
    return value.map(decodeValue);
  }
  return isPlainObject(value) ? mapValues(value, decodeValue) : value;
}

function encodeValue(value: unknown, fieldName: PropertyKey): unknown {
  if (typeof value === 'number' && String(fieldName).endsWith('At')) {
    return new Date(value);
  }
  if (Array.isArray(value)) {
    return value.map(encodeValue);
  }
  return isPlainObject(value) ? mapValues(value, encodeValue) : value;
}

/** Builds the domain object of a Firestore document. The security rules guarantee its shape. */
export function decodeDocument<Document>(
  id: string,
  fields: DocumentFields,
): Document {
  return { ...mapValues(fields, decodeValue), id } as Document;
}

/** Builds Firestore fields from a domain object or a part of one, without its `id`. */
export function encodeDocument(document: object): DocumentFields {
  return Object.fromEntries(
    Object.entries(document)
      .filter(([fieldName]) => fieldName !== 'id')
      .map(([fieldName, value]) => [fieldName, encodeValue(value, fieldName)]),
  );
}
