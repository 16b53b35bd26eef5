import { useMemo } from 'react';
import { type StoreApi, useStore } from 'zustand';
import {
  type Centre,
  centreOf,
  homeOf,
  type NamedPoint,
  type SearchChoices,
} from '../../data/search/searchChoices';
import { useAccount } from '../account/useAccount';
import { useWorker } from '../account/useWorker';

export function useChoice<Name extends keyof SearchChoices>(name: Name): SearchChoices[Name] {
  return useStore(useAccount().searchChoices, (choices) => choices[name]);
}

export function useChoose(): StoreApi<SearchChoices>['setState'] {
  return useAccount().searchChoices.setState;
}

export function useHome(): NamedPoint | null {
  const { homeLat, homeLng, homeLabel } = useWorker();
  return useMemo(() => homeOf({ homeLat, homeLng, homeLabel }), [homeLat, homeLng, homeLabel]);
}

/** A new object each time a centre is chosen, even the same one, so that the map returns to it. */
export function useCentre(): Centre | null {
  const around = useChoice('around');
  const fix = useChoice('fix');
  const home = useHome();
  return useMemo(() => centreOf({ around, fix }, home), [around, fix, home]);
}
