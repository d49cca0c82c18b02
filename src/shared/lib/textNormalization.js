const NON_ASCII_PATTERN = /[^\x20-\x7e]/;
// Combining accents, soft hyphens, and the zero-width and direction marks of pasted text.
const IGNORED_PATTERN = /[\u0300-\u036f\u00ad\u200b-\u200f\u202a-\u202e\u2060\ufeff]/g;
const SEPARATOR_PATTERN = /[\s'‘’ʼ`´.,\-\u2010-\u2015]+/g;
// Letters that Unicode normalization does not decompose.
const LETTER_REPLACEMENTS = { œ: "oe", æ: "ae", ß: "ss", ø: "o", ł: "l", đ: "d", ı: "i" };
const ABBREVIATIONS = new Map([
  ["st", "saint"],
  ["ste", "sainte"],
]);

function removeDiacritics(text) {
  return text
    .normalize("NFD")
    .replace(IGNORED_PATTERN, "")
    .replace(/[œæßøłđı]/g, (letter) => LETTER_REPLACEMENTS[letter]);
}

/** Returns `text` in lower case, without accents or ligatures, with one space between words. */
export function normalizeSearchText(text) {
  const lowerCaseText = text.toLowerCase();
  // String.prototype.normalize is a platform call on Hermes, so ASCII text skips it.
  const plainText = NON_ASCII_PATTERN.test(lowerCaseText)
    ? removeDiacritics(lowerCaseText)
    : lowerCaseText;
  return plainText.replace(SEPARATOR_PATTERN, " ").trim();
}

/**
 * Returns a predicate that accepts a search key (text from `normalizeSearchText`) containing every
 * word of `query`, in any order. "st" and "ste" also match "saint" and "sainte".
 */
export function createSearchMatcher(query) {
  const terms = normalizeSearchText(query)
    .split(" ")
    .map((word) => ({ word, expansion: ABBREVIATIONS.get(word) }));
  return (searchKey) =>
    terms.every(
      ({ word, expansion }) =>
        searchKey.includes(word) || (expansion !== undefined && searchKey.includes(expansion)),
    );
}
