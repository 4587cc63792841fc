const LONG_PRESS_MS = 600;

async function getCentre(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return [x + width / 2, y + height / 2];
}

/** Presses `locator` with the real pointer until its drag starts. */
export async function startElementDrag(page, locator) {
  await locator.hover();
  await page.mouse.down();
  await page.waitForTimeout(LONG_PRESS_MS);
}

/** Moves the pointer directly, because resting near an edge on the way would scroll the grid. */
export async function movePointerTo(page, locator) {
  await locator.evaluate((element) => element.scrollIntoView({ block: 'nearest' }));
  const [x, y] = await getCentre(locator);
  // In a browser, the move that leaves the source element emits no gesture update.
  await page.mouse.move(x + 2, y);
  await page.mouse.move(x, y, { steps: 2 });
}
