import { normalizeSearchText } from "./textNormalization";

// Emoji, symbols and punctuation that people add to a contact's name.
const DECORATION_PATTERN = /[^a-z0-9 \u00c0-\u1fff\u3040-\ud7af]/g;

/** Returns the normalized words of `name`, without its decoration unless it has nothing else. */
export function listNameWords(name) {
  const text = normalizeSearchText(name);
  const words = text.replace(DECORATION_PATTERN, " ").split(" ").filter(Boolean);
  return words.length > 0 ? words : [text];
}

/** Returns a key shared by names that have the same words in any order. */
export function getNameKey(name) {
  return listNameWords(name).sort().join(" ");
}
