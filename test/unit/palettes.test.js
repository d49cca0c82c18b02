import palettes from "../../src/shared/styles/palettes.json";

const TONES = ["accent", "publicHoliday", "feast", "schoolHoliday", "birthday", "nameDay"];
const BACKGROUNDS = ["surface", "groupedBackground"];
const TEXT_PAIRS = [
  ...TONES.flatMap((tone) =>
    [...BACKGROUNDS, `${tone}Subtle`, "onAccent"].map((other) => [tone, other]),
  ),
  ...["text", "secondaryText"].flatMap((text) =>
    [...BACKGROUNDS, ...TONES.map((tone) => `${tone}Subtle`)].map((other) => [text, other]),
  ),
  ["publicHoliday", "schoolHolidaySubtle"],
  ["onBrand", "brand"],
  ["accentSubtle", "text"],
];

function getLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5]
    .map((index) => parseInt(hexColor.slice(index, index + 2), 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(colors) {
  const luminances = colors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test.each(["light", "dark"])("text has a contrast of at least 4.5 in the %s theme", (scheme) => {
  expect(
    TEXT_PAIRS.filter(
      (tokens) => getContrast(tokens.map((token) => palettes[scheme][token])) < 4.5,
    ),
  ).toEqual([]);
});
