import * as fc from "fast-check";
import { buildCallUrl, buildSmsUrl } from "../../src/shared/lib/contactLinks";
import { getInitials } from "../../src/shared/lib/initials";
import { createSearchMatcher, normalizeSearchText } from "../../src/shared/lib/textNormalization";
import { PROPERTY_OPTIONS } from "../support/propertyOptions";

const frenchText = fc.string({ unit: fc.constantFrom(..."abcdeéèêëçœæÉÀŒÿ '’-\u00a0.19") });

test.each([
  ["  Côte-d’Or ", "cote d or"],
  ["LÆTITIA", "laetitia"],
  ["Cœur", "coeur"],
  ["Le\u0301a", "lea"],
  ["\u200eNoël\u00a0\tblanc", "noel blanc"],
])("normalizes %j to %j", (text, expected) => {
  expect(normalizeSearchText(text)).toBe(expected);
});

test("normalizing twice changes nothing", () => {
  fc.assert(
    fc.property(fc.string({ unit: "binary" }), (text) => {
      expect(normalizeSearchText(normalizeSearchText(text))).toBe(normalizeSearchText(text));
    }),
    PROPERTY_OPTIONS,
  );
});

test("case and Unicode form do not change the result", () => {
  fc.assert(
    fc.property(frenchText, (text) => {
      expect(normalizeSearchText(text.toUpperCase().normalize("NFD"))).toBe(
        normalizeSearchText(text),
      );
    }),
    PROPERTY_OPTIONS,
  );
});

test.each([
  ["martin lea", "lea martin", true],
  ["St Étienne", "saint etienne", true],
  ["lea dupont", "lea martin", false],
  ["(a+)*", "aaaa", false],
  ["constructor", "lea", false],
])("the query %j against %j gives %s", (query, searchKey, expected) => {
  expect(createSearchMatcher(query)(searchKey)).toBe(expected);
});

test.each([
  ["Jean-Pierre Garnier", "JG"],
  ["❤️ élodie", "É"],
  ["0612", "?"],
])("the initials of %j are %j", (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});

test("dials a formatted international number without its trunk prefix", () => {
  expect(buildCallUrl("+33 (0)6 39.98-12 01")).toBe("tel:+33639981201");
});

test.each([
  ["ios", "sms:0639981201&body=A%26B%3Fc%3D1"],
  ["android", "sms:0639981201?body=A%26B%3Fc%3D1"],
])("keeps an SMS body as text on %s", (platform, expected) => {
  expect(buildSmsUrl("06 39 98 12 01", "A&B?c=1", platform)).toBe(expected);
});
