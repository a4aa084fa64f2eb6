import type { Locator, Page } from 'playwright-core';

type Scope = Page | Locator;
/** Pixels right of and below the centre of the map. */
export type MapOffset = [x: number, y: number];

export function clickButton(scope: Scope, name: string | RegExp): Promise<void> {
  return scope.getByRole('button', { name, exact: true }).click();
}

export function chooseOption(scope: Scope, name: string | RegExp): Promise<void> {
  return scope.getByRole('radio', { name, exact: true }).click();
}

export function fillField(page: Page, label: string, text: string): Promise<void> {
  return page.getByLabel(label, { exact: true }).fill(text);
}

export function getPanel(page: Page, title: string): Locator {
  return page.getByRole('region', { name: title, exact: true });
}

/** Returns the sidebar's rows, or those that contain `text`. */
export function getRows(page: Page, text?: string): Locator {
  return page.getByRole('listbox', { name: 'Saved items' }).getByRole('option', { name: text });
}

export function openTool(page: Page, label: string): Promise<void> {
  return clickButton(page.getByRole('group', { name: 'Map tools' }), label);
}

export async function signIn(
  page: Page,
  { email, password }: { email: string; password: string },
): Promise<void> {
  await fillField(page, 'E-mail', email);
  await fillField(page, 'Password', password);
  await clickButton(page, 'Sign in');
}

export async function addMarker(page: Page, name: string): Promise<void> {
  await openTool(page, 'Marker');
  await fillField(page, 'Name', name);
  await clickButton(page, 'Save');
  await getPanel(page, name).waitFor();
}

export async function chooseImportFiles(
  page: Page,
  ...contents: (string | Uint8Array)[]
): Promise<void> {
  await clickButton(page, 'Import');
  await page.locator('input[type=file]').setInputFiles(
    contents.map((content, index) => ({
      name: `day-${index}.gpx`,
      mimeType: 'application/gpx+xml',
      buffer: Buffer.from(content),
    })),
  );
}

export async function clickMap(page: Page, ...offsets: MapOffset[]): Promise<void> {
  for (const offset of offsets) await page.mouse.click(...(await toPagePoint(page, offset)));
}

export async function hoverMap(page: Page, offset: MapOffset): Promise<void> {
  await page.mouse.move(...(await toPagePoint(page, offset)));
}

export async function dragOnMap(page: Page, handle: Locator, target: MapOffset): Promise<void> {
  await handle.hover();
  await page.mouse.down();
  await page.mouse.move(...(await toPagePoint(page, target)), { steps: 2 });
  await page.mouse.up();
}

/** Fails every API request, while the page itself still loads. Returns the function that ends this. */
export async function blockApi(page: Page): Promise<() => Promise<void>> {
  await page.route(/\/(account|auth|map-info|photos|search|sync|tracks)\b/, (route) =>
    route.abort(),
  );
  return () => page.unrouteAll();
}

/** Makes the app sync now, and not at its next poll. */
export async function triggerSync(page: Page): Promise<void> {
  await page.evaluate(() => window.dispatchEvent(new Event('online')));
}

async function toPagePoint(
  page: Page,
  [offsetX, offsetY]: MapOffset,
): Promise<[x: number, y: number]> {
  const { x, y, width, height } = (await page.getByRole('main').boundingBox())!;
  return [x + width / 2 + offsetX, y + height / 2 + offsetY];
}
