/** A site's address, or its coordinates when it has none. */
export function whereIs(
  site: { address: string } & Record<'lat' | 'lng', number | string>,
): string {
  return site.address || `${site.lat}, ${site.lng}`;
}
