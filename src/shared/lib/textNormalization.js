const NON_ASCII_PATTERN = /[^\x20-\x7e]/g;
// Combining accents, soft hyphens, and the zero-width and direction marks of pasted text.
const IGNORED_PATTERN = /[\u0300-\u036f\u00ad\u200b-\u200f\u202a-\u202e\u2060\ufeff]/g;
const NON_ASCII_SEPARATOR_PATTERN = /[\s‘’ʼ´\u2010-\u2015]/g;
// A single space is already normalized, and replacing each one would double the cost.
const SEPARATOR_PATTERN = /[ '`.,-]{2,}|['`.,-]/g;
const ABBREVIATIONS = new Map([
  ["st", "saint"],
  ["ste", "sainte"],
]);

// String.prototype.normalize is a platform call on Hermes, so each character is folded once.
// The initial entries are letters that it does not decompose.
const foldedCharacters = new Map(
  Object.entries({ œ: "oe", æ: "ae", ß: "ss", ø: "o", ł: "l", đ: "d", ı: "i" }),
);

function foldCharacter(character) {
  if (!foldedCharacters.has(character)) {
    const baseText = character
      .normalize("NFD")
      .replace(IGNORED_PATTERN, "")
      .replace(NON_ASCII_SEPARATOR_PATTERN, " ");
    foldedCharacters.set(character, foldedCharacters.get(baseText) ?? baseText);
  }
  return foldedCharacters.get(character);
}

/** Returns `text` in lower case, without accents or ligatures, with one space between words. */
export function normalizeSearchText(text) {
  return text
    .toLowerCase()
    .replace(NON_ASCII_PATTERN, foldCharacter)
    .replace(SEPARATOR_PATTERN, " ")
    .trim();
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
