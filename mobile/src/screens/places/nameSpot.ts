import { nearestPlace } from '@hitohi/atlas/nearest';
import { placeName } from '@hitohi/atlas/place';
import type { Point } from '@hitohi/core/rules/geo';
import { t } from 'i18next';
import type { NamedPoint } from '../../data/search/searchChoices';
import { currentLanguage } from '../../i18n/language';

/** A spot picked on a map, named after what is near it and rounded to about ten metres. */
export function nameSpot(point: Point): NamedPoint {
  const place = nearestPlace(point);
  return {
    lat: Number(point.lat.toFixed(4)),
    lng: Number(point.lng.toFixed(4)),
    label: place ? t('near', { ns: 'places', place: placeName(place, currentLanguage()) }) : '',
  };
}
