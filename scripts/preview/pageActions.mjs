const CONTROL_ROLES = ["button", "tab", "radio", "checkbox", "switch", "link"];

/**
 * Returns the user's actions on `page`. A name matches from its start; the last match is the
 * topmost screen's.
 */
export function createPageActions(page) {
  function findControl(name) {
    const pattern = new RegExp(`^${name.replace(/[?()+.]/g, "\\$&").replace(/ /g, "\\s")}`);
    return CONTROL_ROLES.map((role) => page.getByRole(role, { name: pattern }))
      .reduce((all, locator) => all.or(locator))
      .last();
  }

  return {
    page,
    async press(...names) {
      for (const name of names) await findControl(name).click();
    },
    openTab: (name) => page.getByRole("tab", { name }).click(),
    typeText: (label, text) => page.getByLabel(label, { exact: true }).last().fill(text),
    waitForText: (text) => page.getByText(text).filter({ visible: true }).last().waitFor(),
    setFault: (serviceName, operationName, fault) =>
      page.evaluate(
        ([service, operation, code]) =>
          Object.assign(globalThis.fakeServices[service].faults, { [operation]: code }),
        [serviceName, operationName, fault],
      ),
  };
}
