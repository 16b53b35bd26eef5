import { gazetteer } from '@hitohi/atlas/gazetteer';
import { type Place, placeContext, placeName } from '@hitohi/atlas/place';
import { searchPlaces } from '@hitohi/atlas/search';
import { type ReactElement, type ReactNode, useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Card } from '../../components/Card';
import { GROWTH_IN, GrowthLimit } from '../../components/growth';
import { Row, Stack } from '../../components/Layout';
import { Menu, MenuRow } from '../../components/Menu';
import { SearchBox } from '../../components/SearchBox';
import { Text } from '../../components/Text';
import type { NamedPoint } from '../../data/search/searchChoices';
import { useCentre } from '../../hooks/search/useSearchChoices';
import { useLanguage } from '../../i18n/language';

const MOST_PLACES = 10;

interface Props {
  autoFocus?: boolean;
  beside?: ReactNode;
  onPick: (place: NamedPoint) => void;
}

/** Searches the bundled list, so it works offline and tells nobody what was typed. */
export function PlaceFinder({ autoFocus, beside, onPick }: Props): ReactElement {
  const { t } = useTranslation('places');
  const language = useLanguage();
  const [typed, setTyped] = useState('');
  const query = useDeferredValue(typed.trim());
  const near = useCentre();
  const places = useMemo(() => searchPlaces(query, MOST_PLACES, near), [query, near]);

  const pick = (place: Place): void => {
    Keyboard.dismiss();
    setTyped('');
    onPick({ lat: place.lat, lng: place.lng, label: placeName(place, language) });
  };
  return (
    <Stack>
      <Row>
        <Stack grow>
          <SearchBox
            label={t('stationOrTown')}
            autoFocus={autoFocus}
            value={typed}
            onChangeText={setTyped}
            // The list is unpacked while the keyboard rises, and not on the first keystroke.
            onFocus={gazetteer}
          />
        </Stack>
        <GrowthLimit value={GROWTH_IN.tools}>{beside}</GrowthLimit>
      </Row>
      {places.length > 0 && (
        <Menu>
          {places.map((place) => (
            <MenuRow
              key={place.id}
              icon={place.kind === 'station' ? 'train' : 'business'}
              label={placeName(place, language)}
              detail={placeContext(place, language)}
              trailing={null}
              onPress={() => pick(place)}
            />
          ))}
        </Menu>
      )}
      {places.length === 0 && query !== '' && (
        <Card padding="row">
          <Text ink="muted" accessibilityLiveRegion="polite">
            {t('noPlace')}
          </Text>
        </Card>
      )}
    </Stack>
  );
}
