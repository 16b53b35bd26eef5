import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useCallback, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLocateOnReturn } from '../../hooks/search/useLocate';
import { useCentre, useChoice } from '../../hooks/search/useSearchChoices';
import { useBackButton } from '../../hooks/useBackButton';
import type { Navigation } from '../../navigation/params';
import { DraggableSheet, type Stop } from './DraggableSheet';
import { JobMap } from './JobMap';
import { PlacePanel } from './PlacePanel';
import { ResultList } from './ResultList';
import { ResultsHeading } from './ResultsHeading';
import { useShownJobs } from './useShownJobs';

const HALF_SHARE = 0.47;

export function MapAndList(): ReactElement {
  const navigation = useNavigation<Navigation>();
  const [room, setRoom] = useState(0);
  const [headHeight, setHeadHeight] = useState(0);
  const [stop, setStop] = useState<Stop>('half');
  const [findingPlace, setFindingPlace] = useState(false);
  useBackButton(stop === 'full', () => setStop('half'));
  useBackButton(findingPlace, () => setFindingPlace(false));

  useLocateOnReturn();
  const centre = useCentre();
  const radius = useChoice('radius');
  const needsPlace = useChoice('fix') !== null && centre === null;
  const area = useMemo(
    () => centre && { lat: centre.lat, lng: centre.lng, radius },
    [centre, radius],
  );
  const found = useShownJobs(area);
  const openJob = useCallback(
    (jobId: string) => navigation.navigate('JobDetail', { jobId }),
    [navigation],
  );

  const heights = { low: headHeight, half: Math.round(room * HALF_SHARE), full: room };
  const findPlace = needsPlace || findingPlace ? null : () => setFindingPlace(true);
  const hasSheet = !needsPlace || found.jobs.length > 0;
  const covered = hasSheet ? Math.min(heights[stop], heights.half) : 0;
  return (
    // A tab that is hidden measures nothing, which must not take the map and the list's place away.
    <View
      style={styles.room}
      onLayout={({ nativeEvent: { layout } }) => setRoom(layout.height || room)}
    >
      {room > 0 && (
        <JobMap
          area={area}
          jobs={found.jobs}
          bottomInset={covered}
          onOpen={openJob}
          onFindPlace={stop === 'full' ? null : findPlace}
        />
      )}
      {room > 0 && hasSheet && (
        <DraggableSheet
          heights={heights}
          stop={stop}
          onStop={setStop}
          head={<ResultsHeading found={found} onFindPlace={stop === 'full' ? findPlace : null} />}
          onHeadHeight={setHeadHeight}
        >
          <ResultList found={found} onOpen={openJob} />
        </DraggableSheet>
      )}
      {(needsPlace || findingPlace) && (
        <PlacePanel needed={needsPlace} onClose={() => setFindingPlace(false)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ room: { flex: 1 } });
