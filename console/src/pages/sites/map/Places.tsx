import { nearestPlace } from '@hitohi/atlas/nearest';
import { placeContext, placeName } from '@hitohi/atlas/place';
import { searchPlaces } from '@hitohi/atlas/search';
import { distanceKm, type Point } from '@hitohi/core/rules/geo';
import { formatDistance } from '@hitohi/core/wording/format';
import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { Chooser } from '../../../components/Chooser';
import { useLanguage } from '../../../i18n/language';
import { useWords } from '../wording';

const SHOWN = 6;
const AT_PLACE_KM = 0.05;

export function StationSearch({ onChoose }: { onChoose: (point: Point) => void }): ReactElement {
  const t = useWords();
  const language = useLanguage();
  const [query, setQuery] = useState('');
  return (
    <div className="absolute inset-x-2.5 top-2.5 z-10 max-h-11/12 overflow-y-auto rounded-control">
      <Chooser
        label={t('searchStation')}
        query={query}
        onQuery={setQuery}
        items={searchPlaces(query, SHOWN)}
        describe={(place) => ({
          name: placeName(place, language),
          caption: placeContext(place, language),
        })}
        note={query && t('noStation')}
        onChoose={(place) => {
          setQuery('');
          onChoose(place);
        }}
      />
    </div>
  );
}

/** The map has no streets, so this is how a wrong pin gets noticed. */
export function NearestPlace({ lat, lng }: Point): ReactNode {
  const t = useWords();
  const language = useLanguage();
  const place = useMemo(() => nearestPlace({ lat, lng }), [lat, lng]);
  if (!place) return null;
  const km = distanceKm({ lat, lng }, place);
  const name = placeName(place, language);
  return (
    <p
      role="status"
      className="absolute bottom-6 left-2.5 mr-14 rounded-badge border bg-page px-2 py-0.5 text-caption"
    >
      {km < AT_PLACE_KM
        ? t('at', { place: name })
        : t('near', { distance: formatDistance(km), place: name })}
    </p>
  );
}
