const LETTER_PATTERN = /[A-Za-z\u00c0-\u1fff\u3040-\ud7af]/;

/**
 * Returns the first letters of the first and last words of `name`, skipping emoji and punctuation.
 */
export function getInitials(name) {
  const letters = name
    .split(/\s+/)
    .map((word) => word.match(LETTER_PATTERN)?.[0])
    .filter(Boolean);
  if (letters.length === 0) return "?";
  return (letters[0] + (letters.length > 1 ? letters[letters.length - 1] : "")).toUpperCase();
}
