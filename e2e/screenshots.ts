/** Makes the pictures in docs/images from the real apps and the sample data. */
import { fileURLToPath } from 'node:url';
import type { Language } from '@hitohi/core/enums';
import { SAMPLE_STAFF, SAMPLE_WORKERS } from '@hitohi/dev/sample/accounts';
import { Agency } from './harness/agency';
import { resultRows } from './harness/finding';
import type { Screen } from './harness/screen';

const PHONE = { width: 390, height: 800, scale: 2 };
/** Four phones at their own size, with the gaps and the page's margins. */
const SHEET = { width: 1644, height: 1100 };
const MOST_TRIES = 30;

function fileFor(name: string): string {
  return fileURLToPath(new URL(`../docs/images/${name}`, import.meta.url));
}

/** Waits for sheets and maps to come to rest, which two equal pictures in a row show. */
async function capture({ page }: Screen): Promise<Buffer> {
  await page.mouse.move(0, 0);
  let before = await page.screenshot();
  for (let tries = 0; tries < MOST_TRIES; tries++) {
    const picture = await page.screenshot();
    if (picture.equals(before)) return picture;
    before = picture;
  }
  throw new Error(`${page.url()} never came to rest.`);
}

async function capturePhones(agency: Agency): Promise<Buffer[]> {
  const phone = await agency.openPhone({ ...PHONE, worker: SAMPLE_WORKERS.main });
  await resultRows(phone).first().waitFor();
  const search = await capture(phone);

  await phone.button('Show list').click();
  await resultRows(phone)
    .filter({ hasNotText: /Applied|Hired|Clashes/ })
    .first()
    .click();
  await phone.button('Apply').waitFor();
  const detail = await capture(phone);

  await phone.button('Back').click();
  await phone.openTab('Calendar');
  await phone.button(/Picking and packing/).click();
  await phone.button('Arrived').waitFor();
  return [search, detail, await capture(phone)];
}

async function captureJapanesePhone(agency: Agency): Promise<Buffer> {
  const dark = { worker: SAMPLE_WORKERS.japanese, language: 'ja', colourScheme: 'dark' } as const;
  const phone = await agency.openPhone({ ...PHONE, ...dark });
  await phone.openTab('カレンダー');
  await phone.page.getByTestId('dot-applied').nth(1).waitFor();
  return capture(phone);
}

async function captureConsole(agency: Agency): Promise<Buffer> {
  const coordinator = { email: SAMPLE_STAFF.administrator.login };
  const desk = await agency.openConsole({ coordinator, scale: 1.25 });
  await desk.page.getByRole('row').nth(5).waitFor();
  return capture(desk);
}

async function saveSideBySide(agency: Agency, pictures: Buffer[], name: string): Promise<void> {
  const frame = 'flex: 1; min-width: 0; border: 1px solid #8884; border-radius: 16px';
  const images = pictures.map(
    (picture) => `<img style="${frame}" src="data:image/png;base64,${picture.toString('base64')}">`,
  );
  const { page } = await agency.openAddress('about:blank', SHEET);
  await page.setContent(`<main style="display: flex; gap: 20px">${images.join('')}</main>`);
  await page.locator('main').screenshot({ path: fileFor(name), omitBackground: true, quality: 85 });
}

async function arrange(agency: Agency, language: Language): Promise<void> {
  await agency.reset();
  await agency.clock.moveTo('13:00');
  await agency.addSampleData(language);
}

const agency = await Agency.start();
try {
  await arrange(agency, 'en');
  const phones = await capturePhones(agency);
  await saveSideBySide(agency, [await captureConsole(agency)], 'console.webp');
  await arrange(agency, 'ja');
  await saveSideBySide(agency, [...phones, await captureJapanesePhone(agency)], 'phone.webp');
} finally {
  await agency.close();
}
