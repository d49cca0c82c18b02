import { act, isHiddenFromAccessibility, screen, within } from "@testing-library/react-native";
import { BackHandler, Platform } from "react-native";
import { STACK_SCREENS } from "../../src/app/navigation/stackScreens";
import { TABS } from "../../src/app/navigation/tabs";
import { flushUpdates, renderApp } from "../support/renderApp";
import { followRoute, ROUTE_DEVICE, SCREEN_ROUTES } from "../support/screenRoutes";
import { openTab, press, queryControls, typeText } from "../support/userActions";

const OVERLAY_ROUTES = {
  "the legend": ["Mois", "Légende et filtres"],
  "the month picker": ["Mois", "Mai 2027"],
  "the offsets": ["Anniversaires", "Camille Laurent", "Autre"],
  "the export sheet": ["Plus", "Saints", "Ajouter au calendrier"],
  "the export selection": ["Plus", "Vacances scolaires", "Ajouter au calendrier", "Périodes"],
  "a dialog": ["Aujourd’hui", "Déjeuner", "Supprimer"],
};

/** Returns the props of the visible pressable views that lack a role or a name. */
function listUnlabelledControls() {
  const controls = screen.UNSAFE_root.findAll(
    (node) => node.type === "View" && node.props.onClick && !isHiddenFromAccessibility(node),
  );
  expect(controls.length).toBeGreaterThan(0);
  return controls
    .filter((node) => {
      const hasName = node.props.accessibilityLabel || within(node).queryAllByText(/\S/).length > 0;
      return !hasName || !(node.props.role ?? node.props.accessibilityRole);
    })
    .map(({ props }) => props.className);
}

test("the route table covers every screen", () => {
  const routeNames = [
    ...TABS.map(({ name }) => name),
    ...Object.keys(STACK_SCREENS).filter((name) => name !== "Tabs"),
  ];
  expect(Object.keys(SCREEN_ROUTES)).toEqual(routeNames);
});

test.each(Object.entries({ ...SCREEN_ROUTES, ...OVERLAY_ROUTES }))(
  "every control of %s has a role and a name",
  async (_name, route) => {
    await renderApp(ROUTE_DEVICE);
    await followRoute(route);
    expect(listUnlabelledControls()).toEqual([]);
  },
);

test.each([[[]], [["Zone A", "Continuer"]]])(
  "every control of onboarding after %j has a role and a name",
  async (steps) => {
    await renderApp({ preferences: null });
    await press(...steps);
    expect(listUnlabelledControls()).toEqual([]);
  },
);

test("a sheet hides the screen behind it from screen readers", async () => {
  await renderApp();
  await followRoute(OVERLAY_ROUTES["the legend"]);
  expect(queryControls("Nouvel événement")).toEqual([]);
});

if (Platform.OS === "android") {
  describe("the back button", () => {
    let backListeners;

    beforeEach(() => {
      backListeners = [];
      jest.spyOn(BackHandler, "addEventListener").mockImplementation((_eventName, listener) => {
        backListeners.unshift(listener);
        return {
          remove: () => (backListeners = backListeners.filter((other) => other !== listener)),
        };
      });
    });

    async function pressBackButton() {
      act(() => backListeners.some((listener) => listener()));
      await flushUpdates();
    }

    test("closes a sheet before leaving the screen", async () => {
      await renderApp();
      await followRoute(OVERLAY_ROUTES["the export sheet"]);
      await pressBackButton();
      expect(screen.getByLabelText("Nom d’un saint")).toBeOnTheScreen();
    });

    test("asks before discarding a draft", async () => {
      await renderApp();
      await openTab("Mois");
      await press("Nouvel événement");
      await typeText("Titre", "Dentiste");
      await pressBackButton();
      expect(screen.getByText("Quitter sans enregistrer ?")).toBeOnTheScreen();
    });
  });
}
