import type { Area } from '@hitohi/core/rules/geo';
import { slotsLeft } from '@hitohi/core/rules/posting';
import { formatYen } from '@hitohi/core/wording/format';
import type { TFunction } from 'i18next';
import { type ReactElement, useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useDevice } from '../../device/context';
import type { MapMarker } from '../../device/map';
import type { FoundJob } from '../../hooks/search/useJobSearch';
import { useChoice } from '../../hooks/search/useSearchChoices';
import { useScheme } from '../../theme';
import { MapButtons } from './MapButtons';
import { clearOf, type Pin, pinsAt } from './pins';
import { SiteJobs } from './SiteJobs';
import { useMapCamera } from './useMapCamera';

interface Props {
  area: Area | null;
  jobs: readonly FoundJob[];
  bottomInset: number;
  onOpen: (jobId: string) => void;
  /** Null while the place search is open over the map. */
  onFindPlace: (() => void) | null;
}

/** A cluster shows its count. A single spot shows its wage, or the lowest of its jobs' wages. */
function markerOf({ jobs, splitsAt, ...spot }: Pin<FoundJob>, t: TFunction<'search'>): MapMarker {
  const count = jobs.length;
  const jobsHere = t('jobsHere', { count });
  if (splitsAt !== null) return { ...spot, kind: 'cluster', text: String(count), label: jobsHere };

  const wages = new Set(jobs.map(({ hourlyWage }) => hourlyWage));
  const wage = formatYen(Math.min(...wages));
  const text = wages.size > 1 ? t('wageFrom', { wage }) : wage;
  const [job] = jobs;
  const spoken =
    job && count === 1
      ? [job.title, text, t('slotsLeft', { count: slotsLeft(job) })]
      : [jobsHere, text];
  return { ...spot, kind: 'wage', text, label: spoken.join(', ') };
}

export function JobMap({ area, jobs, bottomInset, onOpen, onFindPlace }: Props): ReactElement {
  const { t } = useTranslation('search');
  const { MapView } = useDevice();
  const { camera, zoom, pannedTo, zoomTo, onRegionChange } = useMapCamera(area);
  const [site, setSite] = useState({ open: false, jobIds: new Set<string>() });
  const pins = useMemo(() => (zoom === null ? [] : pinsAt(zoom, jobs)), [zoom, jobs]);
  const position = useChoice('fix')?.point;
  const placed = position && zoom !== null ? pins.map((pin) => clearOf(position, zoom, pin)) : pins;

  function pressPin(id: string): void {
    const pin = pins.find((candidate) => candidate.id === id);
    if (!pin) return;
    if (pin.jobs.length === 1) onOpen(id);
    else if (pin.splitsAt !== null) zoomTo(pin, pin.splitsAt);
    else setSite({ open: true, jobIds: new Set(pin.jobs.map((job) => job.id)) });
  }
  // Every pin holds the handler, so a new one would redraw them all.
  const latestPress = useRef(pressPin);
  useEffect(() => {
    latestPress.current = pressPin;
  });
  const onMarkerPress = useCallback((id: string) => latestPress.current(id), []);

  return (
    <>
      <MapView
        label={t('map')}
        scheme={useScheme()}
        camera={camera}
        circle={area}
        ownPosition={position}
        markers={placed.map((pin) => markerOf(pin, t))}
        bottomInset={bottomInset}
        onMarkerPress={onMarkerPress}
        onPress={() => Keyboard.dismiss()}
        onRegionChange={onRegionChange}
      />
      {onFindPlace && <MapButtons pannedTo={pannedTo} onFindPlace={onFindPlace} />}
      <SiteJobs
        visible={site.open}
        jobs={jobs.filter(({ id }) => site.jobIds.has(id))}
        onOpen={onOpen}
        onClose={() => setSite({ ...site, open: false })}
      />
    </>
  );
}
