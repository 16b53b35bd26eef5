import type { AgencySettings } from '@hitohi/core/contract/console/settings';
import type { MysqlUnit } from '../../store/mysqlStore';
import { audit, changesBetween } from '../audit/service';
import type { ConsoleUnit } from '../unit';
import { findSettings, saveSettings, SETTINGS_ID } from './repository';

/** Tokyo's minimum wage from October 2025, the highest of any prefecture. */
const DEFAULT_SETTINGS: AgencySettings = { minimumWage: 1226 };

export async function getSettings(unit: MysqlUnit): Promise<AgencySettings> {
  return (await findSettings(unit.db)) ?? DEFAULT_SETTINGS;
}

export async function updateSettings(
  unit: ConsoleUnit,
  settings: AgencySettings,
): Promise<AgencySettings> {
  const changes = changesBetween(await getSettings(unit), settings);
  if (changes.length === 0) return settings;

  await saveSettings(unit.db, settings);
  await audit(unit, {
    action: 'edited',
    subject: 'settings',
    subjectId: SETTINGS_ID,
    label: '',
    changes,
  });
  return settings;
}
