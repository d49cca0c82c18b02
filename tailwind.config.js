const palettes = require("./src/shared/styles/palettes.json");

const colorTokens = Object.keys(palettes.light);

module.exports = {
  content: { relative: true, files: ["./src/**/*.{js,jsx}", "./test/fakes/*.jsx"] },
  presets: [require("nativewind/preset")],
  // Themes come from variables, not `dark:` variants. With the default, "media", NativeWind throws
  // when the preview server injects its style sheet.
  darkMode: "class",
  // Components build these class names from a `color` prop, so the content scan cannot find them.
  safelist: colorTokens.flatMap((token) => [`bg-${token}`, `text-${token}`]),
  theme: {
    extend: {
      colors: Object.fromEntries(
        colorTokens.map((token) => [token, `rgb(var(--color-${token}) / <alpha-value>)`]),
      ),
      fontFamily: {
        "app-regular": ["PretendardStd-Regular"],
        "app-medium": ["PretendardStd-Medium"],
        "app-semibold": ["PretendardStd-SemiBold"],
        "app-bold": ["PretendardStd-Bold"],
      },
      fontSize: {
        figure: ["30px", "36px"],
        title: ["24px", "32px"],
        heading: ["20px", "28px"],
        subheading: ["17px", "24px"],
        body: ["15px", "21px"],
        caption: ["13px", "18px"],
        tab: ["11px", "14px"],
      },
      borderRadius: { chip: "24px", card: "20px", control: "16px", tile: "14px" },
    },
  },
};
