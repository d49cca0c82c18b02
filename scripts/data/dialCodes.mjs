import { getCountries, getCountryCallingCode } from "libphonenumber-js";
import { writeTable } from "./writeTable.mjs";

export function generateDialCodes() {
  const countryNames = new Intl.DisplayNames("fr", { type: "region" });
  const collator = new Intl.Collator("fr", { ignorePunctuation: true });
  const rows = getCountries()
    .map((iso2) => ({
      iso2,
      countryFr: countryNames.of(iso2).replace(/^R\.A\.S\. chinoise de /, ""),
      code: `+${getCountryCallingCode(iso2)}`,
    }))
    .sort((left, right) => collator.compare(left.countryFr, right.countryFr));
  writeTable("features/directory/data/dialCodes.json", rows);
}
