/** Units that do not change the value. `kg`, `oz` and `°F` would, so they are not accepted. */
const UNIT_SUFFIX =
  /\s*(g|gr|gram\S*|г|гр|грам\S*|グラム|ml|мл|[°o]?\s?c|°|度)\.?$/;
const PLAIN_NUMBER = /^-?(\d+[.,]?\d*|[.,]\d+)$/;
/** `1,000` and `1.000` mean 1 in some languages and 1000 in others. */
const AMBIGUOUS_NUMBER = /^-?[1-9]\d{0,2}[.,]\d{3}$/;

function removeUnit(text: string): string {
  return text.normalize('NFKC').toLowerCase().trim().replace(UNIT_SUFFIX, '');
}

function removeGroupSeparators(text: string): string {
  if (/^-?\d{1,3}([ '’]\d{3})+([.,]\d+)?$/.test(text)) {
    return text.replace(/[ '’]/g, '');
  }
  if (/^-?\d{1,3}(,\d{3})+\.\d+$/.test(text)) {
    return text.replace(/,/g, '');
  }
  if (/^-?\d{1,3}(\.\d{3})+,\d+$/.test(text)) {
    return text.replace(/\./g, '');
  }
  return text;
}

export function isAmbiguousDecimal(text: string): boolean {
  return AMBIGUOUS_NUMBER.test(removeUnit(text));
}

/** Parses `18.5`, `18,5`, ` 18.5 g` or `１８．５`. Returns undefined for unreadable or ambiguous text. */
export function parseDecimal(text: string): number | undefined {
  const digits = removeGroupSeparators(removeUnit(text));
  if (!PLAIN_NUMBER.test(digits) || isAmbiguousDecimal(text)) {
    return undefined;
  }
  return Number(digits.replace(',', '.'));
}
