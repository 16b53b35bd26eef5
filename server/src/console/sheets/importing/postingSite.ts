/** A posting's row gives coordinates, or names a known site and takes what it leaves blank from it. */
import { SITE_FIELDS, type SiteFields } from '@hitohi/core/contract/console/sites';
import { objection, type Objection } from '@hitohi/core/rules/objection';
import { siteKey } from '@hitohi/core/rules/sites';
import { CELL_KINDS } from '../cells/kinds';
import { withoutApostrophe } from '../files/apostrophe';
import type { SiteNamed } from './sites';
import type { Cells } from './table';

const UNKNOWN_SITE = objection(
  'unknown_site',
  'No site has this name. Add it under Sites first, or give a latitude and a longitude.',
  'この名前の勤務地は登録されていません。先に勤務地を登録するか、緯度と経度を入力してください。',
);
const OLD_POSITION = objection(
  'old_position',
  'The site has changed, but the coordinates are still the old site’s. Clear them, with its address and contact, to use the new site’s.',
  '勤務地が変更されていますが、緯度と経度が以前のままです。住所や連絡先とあわせて空欄にすると、新しい勤務地の情報が入ります。',
);

function isAt({ lat = '', lng = '' }: Cells, site: SiteFields): boolean {
  const { compare } = CELL_KINDS.degrees;
  return compare(lat, String(site.lat)) && compare(lng, String(site.lng));
}

function isNamed(site: SiteFields, name: string): boolean {
  return (
    CELL_KINDS.name.compare(name, site.siteName) !== false ||
    siteKey(name) === siteKey(site.siteName)
  );
}

export function withSite(
  cells: Cells,
  stored: SiteFields | undefined,
  siteNamed: SiteNamed,
): Cells | Objection {
  if (!cells.siteName) return cells;
  const name = withoutApostrophe(cells.siteName);
  const site = stored && isNamed(stored, name) ? stored : siteNamed(name);
  const likeness = site && CELL_KINDS.name.compare(name, site.siteName);
  if (typeof likeness === 'object') return { ...likeness, field: 'siteName' };

  if (cells.lat || cells.lng) {
    const isLeftBehind = stored && site && isAt(cells, stored) && !isAt(cells, site);
    return isLeftBehind ? { ...OLD_POSITION, field: 'lat' } : cells;
  }
  if (!site) return { ...UNKNOWN_SITE, field: 'siteName' };

  const filled = { ...cells, siteName: site.siteName };
  for (const field of SITE_FIELDS) filled[field] ||= String(site[field]);
  return filled;
}
