import type { AgencySettings } from '@hitohi/core/contract/console/settings';
import type { Database } from '../../db/connection';
import { agencySettings } from '../../db/schema/agencySettings';

export const SETTINGS_ID = 'agency';

export async function findSettings(db: Database): Promise<AgencySettings | undefined> {
  const [settings] = await db.select().from(agencySettings);
  return settings;
}

export async function saveSettings(db: Database, settings: AgencySettings): Promise<void> {
  await db
    .insert(agencySettings)
    .values({ id: SETTINGS_ID, ...settings })
    .onDuplicateKeyUpdate({ set: settings });
}
