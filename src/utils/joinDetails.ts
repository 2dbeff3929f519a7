import { compact } from 'es-toolkit';

/** Joins the independent labels that are present, as in `Café · 240 m`. */
export function joinDetails(
  ...details: (string | false | null | undefined)[]
): string {
  return compact(details).join(' · ');
}
