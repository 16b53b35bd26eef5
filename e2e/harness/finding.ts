/** The steps that the cases on searching and applying share. The phone is in English. */
import { EARTH_RADIUS_KM, type Point } from '@hitohi/core/rules/geo';
import { TOKYO_STATION } from '@hitohi/dev-phone/protocol';
import type { Locator } from 'playwright-core';
import type { Phone } from './phone';
import { asSeen } from './screen';

export const KICHIJOJI = { lat: 35.7031, lng: 139.5798 };

/** Due north of where a phone is unless told otherwise. Below zero, it is south. */
export function kmAway(km: number): Point {
  return { ...TOKYO_STATION, lat: TOKYO_STATION.lat + (km / EARTH_RADIUS_KM) * (180 / Math.PI) };
}

export function resultRows(phone: Phone, title = '¥'): Locator {
  return phone.page.getByTestId('results').getByRole('button').filter({ hasText: title });
}

/** From the top down. The list recycles its rows, so their order in the document says nothing. */
export async function listedTitles(phone: Phone): Promise<(string | undefined)[]> {
  const texts = await resultRows(phone).evaluateAll((rows: HTMLElement[]) =>
    rows
      .sort((first, second) => first.getBoundingClientRect().y - second.getBoundingClientRect().y)
      .map((row) => row.innerText),
  );
  return texts.map((text) =>
    asSeen(text)
      .split('\n')
      .find((line) => /\p{L}/u.test(line)),
  );
}

export function wagePins(phone: Phone): Locator {
  return phone.page.locator('[data-pin="wage"]');
}

export function option(phone: Phone, name: string): Locator {
  return phone.page.getByRole('radio', { name, exact: true });
}

export async function pickPlace(phone: Phone, typed: string, name: string): Promise<void> {
  await phone.labelled('Station or town').fill(typed);
  await phone.button(new RegExp(`^${name}`)).click();
}

/** From the list to Apply confirm, with the box ticked. */
export async function beginApplying(phone: Phone, title: string): Promise<void> {
  await resultRows(phone, title).click();
  await phone.button('Apply').click();
  await phone.page.getByRole('checkbox').click();
}
