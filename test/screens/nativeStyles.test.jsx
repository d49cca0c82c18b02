import { screen } from "@testing-library/react-native";
import { StyleSheet } from "react-native";
import { getWarnings } from "react-native-css-interop/test";
import { registerNativeStyles } from "../support/nativeStyles";
import { renderApp } from "../support/renderApp";
import { followRoute, ROUTE_DEVICE, SCREEN_ROUTES } from "../support/screenRoutes";
import { getControl, press } from "../support/userActions";

beforeEach(registerNativeStyles);

/** A class name that reaches a native view was ignored by NativeWind. Lucide adds its own. */
function listIgnoredClassNames() {
  return screen.UNSAFE_root.findAll((node) => typeof node.type === "string" && node.props.className)
    .map(({ props }) => props.className)
    .filter((className) => !className.startsWith("lucide"));
}

test.each([
  ["light", "rgba(29, 32, 48, 1)"],
  ["dark", "rgba(245, 246, 250, 1)"],
])("a title has its font and %s colour", async (appearance, color) => {
  await renderApp({ preferences: { appearance } });
  expect(StyleSheet.flatten(screen.getByText("6 mai 2027").props.style)).toMatchObject({
    fontFamily: "PretendardStd-Bold",
    fontSize: 24,
    lineHeight: 32,
    color,
  });
});

test("an icon button is 44 points square", async () => {
  await renderApp();
  expect(getControl("Nouvel événement")).toHaveStyle({ width: 44, height: 44 });
});

test("a sheet inherits the theme", async () => {
  await renderApp({ preferences: { appearance: "dark" } });
  await press("Ascension", "Ajouter au calendrier");
  expect(getControl("Ajouter 1 événement")).toHaveStyle({
    backgroundColor: "rgba(147, 168, 255, 1)",
  });
});

test.each(Object.entries(SCREEN_ROUTES))(
  "every class name of %s applies natively",
  async (_name, route) => {
    await renderApp(ROUTE_DEVICE);
    await followRoute(route);
    expect(listIgnoredClassNames()).toEqual([]);
    expect([...getWarnings()]).toEqual([]);
  },
);
