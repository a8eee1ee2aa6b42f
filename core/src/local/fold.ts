const CYRILLIC = 'абвгдђежзијклљмнњопрстћуфхцчџш';
const LATIN = 'a b v g d d e z z i j k l lj m n nj o p r s t c u f h c c dz s'.split(' ');
const TO_LATIN = new Map(Array.from(CYRILLIC, (letter, index) => [letter, LATIN[index]]));

/**
 * Reduces text to what stays the same however it was typed: case, diacritics, script and
 * punctuation go. People write đ as "dj" or "d", so all three become "d".
 */
export function fold(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[\u0400-\u04ff]/g, (letter) => TO_LATIN.get(letter) ?? letter)
    .replace(/[đð]|dj/g, 'd')
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim();
}
