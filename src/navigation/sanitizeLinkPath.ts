import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import { compact } from 'es-toolkit';
import { idSchema } from '../../domain/shared/fieldSchemas';

/** Other route parameters, such as a position or a prefilled brew, come only from inside the app. */
const ID_PARAM_NAMES = [
  'beanId',
  'entryId',
  'postId',
  'recipeId',
  'step',
  'templateId',
  'venueId',
  'view',
];

function isId(text: string): boolean {
  return idSchema.isValidSync(text);
}

function isValidParam([name, value]: [string, string]): boolean {
  return name === 'localDate'
    ? /^\d{4}-\d{2}-\d{2}$/.test(value) && isValid(parseISO(value))
    : ID_PARAM_NAMES.includes(name) && isId(value);
}

/** Drops unknown, malformed and repeated query parameters. Returns undefined for a malformed path segment. */
export function sanitizeLinkPath(linkPath: string): string | undefined {
  const [path = '', query] = linkPath.split(/[?#]/);
  if (!compact(path.split('/')).every(isId)) {
    return undefined;
  }
  const params = [...new URLSearchParams(query)].filter(isValidParam);
  return params.length > 0
    ? `${path}?${new URLSearchParams(Object.fromEntries(params))}`
    : path;
}
