import assert from "node:assert/strict";
import { after, test } from "node:test";
import { createPageActions } from "../../scripts/preview/pageActions.mjs";
import { startPreview } from "../../scripts/preview/previewBrowser.mjs";

const preview = await startPreview();
after(() => preview.close());

/** Defines a test that runs `flow` in Chromium, and fails on any page error or outside request. */
function testFlow(name, scenario, flow) {
  test(name, async () => {
    const { page, errors } = await preview.openPage({ now: "2027-05-06T09:41", scenario });
    await flow(createPageActions(page));
    const resourceUrls = await page.evaluate(() =>
      performance.getEntriesByType("resource").map((entry) => entry.name),
    );
    assert.deepEqual(
      resourceUrls.filter((url) => new URL(url).origin !== new URL(page.url()).origin),
      [],
    );
    assert.deepEqual(errors, []);
    await page.close();
  });
}

async function dragPointer(page, from, to) {
  await page.mouse.move(from.x, from.y);
  await page.mouse.down();
  await page.mouse.move(to.x, to.y, { steps: 12 });
}

testFlow(
  "a fresh install reaches Today with its birthdays and events",
  "fresh",
  async ({ press, typeText, waitForText }) => {
    await typeText("Département ou académie", "44");
    await press(
      "Zone B",
      "Continuer",
      "Autoriser le calendrier",
      "Autoriser les contacts",
      "Autoriser les notifications",
    );
    await waitForText("Camille Laurent");
    await waitForText("Déjeuner en famille");
  },
);

testFlow(
  "the month follows the pointer, then turns",
  "onboarded",
  async ({ page, openTab, waitForText }) => {
    await openTab("Mois");
    const dayCell = page.getByRole("button", { name: /^mercredi 12 mai/ });
    const { x: initialX } = await dayCell.boundingBox();
    await dragPointer(page, { x: 330, y: 250 }, { x: 130, y: 250 });
    await page.waitForFunction(
      ([cell, maxX]) => cell.getBoundingClientRect().x < maxX,
      [await dayCell.elementHandle(), initialX - 120],
    );
    await page.mouse.up();
    await waitForText("Mardi 1er juin");
  },
);

testFlow(
  "an event is added, found in the Agenda and deleted",
  "empty",
  async ({ openTab, press, typeText, waitForText }) => {
    await press("Nouvel événement");
    await typeText("Titre", "Vétérinaire");
    await press("Enregistrer");
    await openTab("Agenda");
    await typeText("Fête, prénom, événement…", "veterinaire");
    await press("Vétérinaire", "Supprimer l’événement", "Supprimer");
    await waitForText("Aucun résultat");
  },
);

testFlow(
  "school holidays are exported, then removed",
  "onboarded",
  async ({ openTab, press, waitForText }) => {
    await openTab("Plus");
    await press(
      "Vacances scolaires",
      "Ajouter au calendrier",
      "Alerte",
      "La veille",
      "Ajouter 6 événements",
      "Terminé",
    );
    await press("Retirer du calendrier", "Retirer");
    await waitForText("6 retirés");
  },
);

testFlow("the Agenda loads later months while it scrolls", "empty", async ({ page, openTab }) => {
  await openTab("Agenda");
  await page.mouse.move(200, 500);
  const laterHeader = page.getByRole("heading", { name: /2028$/ }).first();
  for (
    let scrollCount = 0;
    scrollCount < 60 && !(await laterHeader.isVisible());
    scrollCount += 1
  ) {
    await page.mouse.wheel(0, 400);
    await page.waitForTimeout(100);
  }
  assert.equal(await laterHeader.isVisible(), true);
});
