import type { ReactElement } from 'react';
import { OfflineBanner } from '../../components/OfflineBanner';
import { Screen } from '../../components/Screen';
import { useOnline } from '../../hooks/useOnline';
import { usePreference } from '../../hooks/usePreference';
import { TodaysJob } from '../calendar/TodaysJob';
import { LocationPrimer } from './LocationPrimer';
import { MapAndList } from './MapAndList';
import { SearchBar } from './SearchBar';

export function SearchScreen(): ReactElement {
  const [primerSeen, setPrimerSeen] = usePreference('locationPrimerSeen');
  const online = useOnline();
  if (!primerSeen) return <LocationPrimer onDone={() => setPrimerSeen(true)} />;
  return (
    <Screen kind="tab" scrolls={false}>
      <SearchBar />
      {!online && <OfflineBanner />}
      <TodaysJob />
      <MapAndList />
    </Screen>
  );
}
