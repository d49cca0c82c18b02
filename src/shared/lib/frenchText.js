export function capitalizeText(text) {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** "5 000", with a narrow non-breaking space between groups of digits. */
export function formatNumber(value) {
  return String(value).replace(/\B(?=(\d{3})+$)/g, "\u202f");
}

/** Returns `singular` for a count of 0 or 1, as French requires, and `plural` otherwise. */
export function pluralizeWord(count, singular, plural = `${singular}s`) {
  return count < 2 ? singular : plural;
}

/** "1 an", "36 ans". */
export function formatCount(count, singular, plural) {
  return `${formatNumber(count)} ${pluralizeWord(count, singular, plural)}`;
}

/** "Léa, Hugo et Inès", or "Léa, Hugo et 3 autres" when there are more than `maxCount` labels. */
export function formatList(labels, maxCount = Infinity) {
  const visibleLabels =
    labels.length > maxCount
      ? [...labels.slice(0, maxCount - 1), formatCount(labels.length - maxCount + 1, "autre")]
      : labels;
  if (visibleLabels.length < 2) return visibleLabels.join("");
  return `${visibleLabels.slice(0, -1).join(", ")} et ${visibleLabels[visibleLabels.length - 1]}`;
}

/** Joins the non-empty `details` with a middle dot: "12:30 – 15:00 · Nantes". */
export function joinDetails(...details) {
  return details.filter(Boolean).join(" · ");
}
