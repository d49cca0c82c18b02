// The whole authority must match, so "fr.wikipedia.org.example.com" and "wikipedia.org@…" fail.
const WIKIPEDIA_URL_PATTERN = /^https:\/\/(?:[a-z-]+\.){0,2}wikipedia\.org(?:[/?#]|$)/i;

export function buildWikipediaUrl(wikiTitle) {
  return `https://fr.wikipedia.org/wiki/${encodeURIComponent(wikiTitle.replace(/ /g, "_"))}`;
}

export function isWikipediaUrl(url) {
  return WIKIPEDIA_URL_PATTERN.test(url);
}
