const NUMERIC_SETTING = /^(\d+(?:[.,]\d+)?)\s*([^\d.,]\D*)?$/;

interface NumericGrindSetting {
  position: number;
  /** The number with its typed digits, such as `1.20`. */
  numberText: string;
  /** The word after the number, such as `clicks`, or an empty string. */
  unit: string;
}

/** Reads `22`, `2,5` or `24 clicks`. Returns undefined for a text setting such as `C4` or `1.5.3`. */
export function parseGrindSetting(
  setting: string,
): NumericGrindSetting | undefined {
  const [, numberText, unit = ''] =
    NUMERIC_SETTING.exec(setting.normalize('NFKC').trim()) ?? [];
  return numberText === undefined
    ? undefined
    : { position: Number(numberText.replace(',', '.')), numberText, unit };
}
