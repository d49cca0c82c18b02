import { createSearchIndex } from "../../../shared/lib/searchIndex";
import usefulLinks from "../data/usefulLinks.json";

const COST_LABELS = {
  free: "Gratuit",
  "standard-rate": "Prix d’un appel",
  "premium-rate": "Numéro surtaxé",
};
const MAIN_EMERGENCY_NUMBERS = ["15", "17", "18", "112"];

/**
 * "01 45 42 59 59", "0 800 23 13 13" for a special number, "116 000"; shorter numbers stay whole.
 */
export function formatPhoneNumber(phone) {
  if (phone.length === 6) return `${phone.slice(0, 3)} ${phone.slice(3)}`;
  if (phone.length !== 10) return phone;
  const pairs = phone.match(/\d{2}/g);
  return phone.startsWith("08")
    ? `0 ${phone.slice(1, 4)} ${pairs.slice(2).join(" ")}`
    : pairs.join(" ");
}

/** Returns null for a website, and when the cost is unknown. */
export function getCostLabel({ channel, cost }) {
  return channel === "web" ? null : (COST_LABELS[cost] ?? null);
}

export function formatHost(url) {
  return url.replace(/^https:\/\/(www\.)?|\/$/g, "");
}

export function isMainEmergency(link) {
  return MAIN_EMERGENCY_NUMBERS.includes(link.phone);
}

const searchByText = createSearchIndex(
  usefulLinks,
  ({ label, group, phone, url }) =>
    `${label} ${group} ${phone ?? ""} ${url ? formatHost(url) : ""}`,
);

export function searchUsefulLinks(query) {
  const digits = query.replace(/[\s.-]/g, "");
  return /^\d+$/.test(digits)
    ? usefulLinks.filter(({ phone }) => phone?.startsWith(digits))
    : searchByText(query);
}
