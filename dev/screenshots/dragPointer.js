const LONG_PRESS_MS = 600;

async function getCentre(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return [x + width / 2, y + height / 2];
}

/** Presses `locator` with the real pointer until its chip lifts. */
export async function liftElement(page, locator) {
  await locator.hover();
  await page.mouse.down();
  await page.waitForTimeout(LONG_PRESS_MS);
}

export async function movePointerTo(page, locator) {
  await page.mouse.move(...(await getCentre(locator)), { steps: 8 });
}
