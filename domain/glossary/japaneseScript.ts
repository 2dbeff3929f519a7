/** Kana and kanji, which are written without spaces between words, as the content of a character class. */
export const JAPANESE_CHARACTERS = '\\u3041-\\u30fa\\u30fc\\u4e00-\\u9fff';

const HIRAGANA_TO_KATAKANA_OFFSET = 0x60;

export function convertToKatakana(text: string): string {
  return text.replace(/[\u3041-\u3096]/g, kana =>
    String.fromCharCode(kana.charCodeAt(0) + HIRAGANA_TO_KATAKANA_OFFSET),
  );
}
