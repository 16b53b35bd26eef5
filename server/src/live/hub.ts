import type { LiveEvent, Watch } from '@hitohi/core/contract/live';
import { type Area, distanceKm, isWithinRadius, type Point } from '@hitohi/core/rules/geo';
import RBush, { type BBox } from 'rbush';
import { boxAround, boxAt } from '../search/box';
import { Groups } from './groups';

/** One signed-in socket. */
export interface Listener {
  workerId: string;
  send: (frame: Buffer) => void;
  /** Closes the socket if its session has ended. */
  recheck: () => void;
  /** Tells the client to load everything again, once however often it is called meanwhile. */
  resyncSoon: () => void;
}

/** This server's listeners, and who of them hears what. What they watch is only ever in memory. */
export interface LiveHub {
  join: (listener: Listener) => void;
  leave: (listener: Listener) => void;
  watch: (listener: Listener, watch: Watch) => void;
  size: () => number;
  isListening: (workerId: string) => boolean;
  /** Tells those who watch the job, or an area that holds one of the places, once each. */
  tellWatchers: (jobId: string, places: Point[], event: LiveEvent) => void;
  tellWorker: (workerId: string, event: LiveEvent) => void;
  /** For more postings than are worth sending: those who watch near any of them load anew. */
  resyncNear: (places: Point[]) => void;
  /** Changes were missed, a sign-out perhaps among them: everyone is checked and loads anew. */
  resync: () => void;
  recheck: (workerId: string) => void;
}

interface WatchedArea extends BBox, Area {
  listener: Listener;
}

interface View {
  area: WatchedArea | null;
  jobId: string | null;
}

export function frameOf(event: LiveEvent): Buffer {
  return Buffer.from(JSON.stringify(event));
}

function tell(listeners: Iterable<Listener>, event: LiveEvent): void {
  let frame: Buffer | undefined;
  for (const listener of listeners) listener.send((frame ??= frameOf(event)));
}

export function createLiveHub(): LiveHub {
  const views = new Map<Listener, View>();
  const areas = new RBush<WatchedArea>();
  const byJob = new Groups<Listener>();
  const byWorker = new Groups<Listener>();

  function stopWatching(listener: Listener): void {
    const view = views.get(listener);
    if (view?.area) areas.remove(view.area);
    if (view?.jobId) byJob.delete(view.jobId, listener);
  }

  function watchersOf(place: Point): Listener[] {
    return areas
      .search(boxAt(place))
      .filter((area) => isWithinRadius(distanceKm(area, place), area.radius))
      .map((area) => area.listener);
  }

  return {
    join(listener) {
      views.set(listener, { area: null, jobId: null });
      byWorker.add(listener.workerId, listener);
    },
    leave(listener) {
      stopWatching(listener);
      views.delete(listener);
      byWorker.delete(listener.workerId, listener);
    },
    watch(listener, { lat, lng, radius, jobId = null }) {
      stopWatching(listener);
      const circle = lat === undefined || lng === undefined ? null : { lat, lng, radius };
      const area = circle && { listener, ...circle, ...boxAround(circle) };
      if (area) areas.insert(area);
      if (jobId) byJob.add(jobId, listener);
      views.set(listener, { area, jobId });
    },
    size: () => views.size,
    isListening: (workerId) => byWorker.has(workerId),
    tellWatchers: (jobId, places, event) =>
      tell(new Set(byJob.of(jobId).concat(...places.map(watchersOf))), event),
    tellWorker: (workerId, event) => tell(byWorker.of(workerId), event),
    resyncNear(places) {
      const changed = new RBush<BBox>().load(places.map(boxAt));
      for (const area of areas.all()) if (changed.collides(area)) area.listener.resyncSoon();
    },
    resync() {
      for (const listener of views.keys()) {
        listener.recheck();
        listener.resyncSoon();
      }
    },
    recheck(workerId) {
      for (const listener of byWorker.of(workerId)) listener.recheck();
    },
  };
}
