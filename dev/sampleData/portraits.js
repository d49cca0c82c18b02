const BACKGROUNDS = ["#FFD9C7", "#CDE6FF", "#D6F2DC", "#FBE3A6", "#E6DBFA", "#FFD6E4"];
const SKIN_TONES = ["#F3BC9B", "#B97A50", "#E0A67C", "#F6CDB2", "#8D5A3B"];
const HAIR_COLORS = ["#6B3A1E", "#1F1A17", "#2B211C", "#C98A3A", "#3A2A20", "#8A4B2A", "#1F1A17"];
const SHIRT_COLORS = ["#3A4170", "#2F6F62", "#B2455A", "#4763C9"];
const GREY_HAIR = "#C9CBD2";

/** Returns a drawn portrait as an SVG data URI. `index` picks its colours. */
export function drawPortrait(index, { hasLongHair, hasGreyHair }) {
  const pickColor = (colors) => colors[index % colors.length];
  const hair = hasGreyHair ? GREY_HAIR : pickColor(HAIR_COLORS);
  const skin = pickColor(SKIN_TONES);
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100">
    <rect width="100" height="100" fill="${pickColor(BACKGROUNDS)}"/>
    ${hasLongHair ? `<path d="M25 46a25 27 0 0 1 50 0v22q0 8-8 8H33q-8 0-8-8z" fill="${hair}"/>` : ""}
    <rect x="43" y="58" width="14" height="20" fill="${skin}"/>
    <path d="M16 100q2-27 27-28 7 8 14 0 25 1 27 28z" fill="${pickColor(SHIRT_COLORS)}"/>
    <ellipse cx="50" cy="46" rx="19" ry="21" fill="${skin}"/>
    <path d="M30 45q-2-24 20-24t20 24q-12-3-20-12-7 9-20 12z" fill="${hair}"/>
    <circle cx="43" cy="48" r="1.8" fill="#2B211C"/><circle cx="57" cy="48" r="1.8" fill="#2B211C"/>
    <path d="M44 56q6 5 12 0" fill="none" stroke="#7A3B2E" stroke-width="1.8" stroke-linecap="round"/>
  </svg>`;
  return `data:image/svg+xml;base64,${btoa(svg)}`;
}
