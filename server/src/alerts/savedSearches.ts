import { RADII_KM } from '@hitohi/core/enums';
import { type Area, type Bounds, boundsOf, type Point } from '@hitohi/core/rules/geo';
import type { JobFilters } from '@hitohi/core/rules/search';
import { and, between, eq, isNull, or, type SQL, sql } from 'drizzle-orm';
import type { MySqlColumn } from 'drizzle-orm/mysql-core';
import { uniqBy } from 'es-toolkit';
import type { Database } from '../db/connection';
import { jobAlerts } from '../db/schema/jobAlerts';
import { workers } from '../db/schema/workers';

/** An alert with its centre filled in, which is the home area if it names no place. */
export interface SavedSearch extends Area, JobFilters {
  workerId: string;
}

const GRID_DEGREES = 0.2;
/** No point is further than this from the nearest point of the grid. */
const GRID_SLACK_KM = 16;
const REACH_KM = Math.max(...RADII_KM) + GRID_SLACK_KM;

/** Boxes that hold every centre from which one of the places is in reach. Neighbours share a box. */
function boxesReaching(places: Point[]): Bounds[] {
  const snap = (degrees: number): number => Math.round(degrees / GRID_DEGREES) * GRID_DEGREES;
  const areas = places.map(({ lat, lng }) => ({
    lat: snap(lat),
    lng: snap(lng),
    radius: REACH_KM,
  }));
  return uniqBy(areas, ({ lat, lng }) => `${lat} ${lng}`).map(boundsOf);
}

/** The alerts that may reach one of the places. A suspended worker's are left out. */
export async function savedSearchesNear(db: Database, places: Point[]): Promise<SavedSearch[]> {
  const boxes = boxesReaching(places);
  const { workerId, radius, q, category, minWage } = jobAlerts;

  function centredOn(lat: MySqlColumn, lng: MySqlColumn, only?: SQL): Promise<SavedSearch[]> {
    const centre = { lat: sql<number>`${lat}`, lng: sql<number>`${lng}` };
    const inBox = (box: Bounds): SQL | undefined =>
      and(between(lat, box.south, box.north), between(lng, box.west, box.east));
    return db
      .select({ workerId, ...centre, radius, q, category, minWage })
      .from(jobAlerts)
      .innerJoin(workers, eq(workers.id, workerId))
      .where(and(only, eq(workers.suspended, false), or(...boxes.map(inBox))));
  }

  return [
    ...(await centredOn(jobAlerts.lat, jobAlerts.lng)),
    ...(await centredOn(workers.homeLat, workers.homeLng, isNull(jobAlerts.lat))),
  ];
}
