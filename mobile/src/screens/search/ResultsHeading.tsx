import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../components/Chip';
import { useNarrow } from '../../components/growth';
import { Row, Stack } from '../../components/Layout';
import { Text } from '../../components/Text';
import type { Found } from '../../hooks/search/useJobSearch';
import { useCentre, useChoice } from '../../hooks/search/useSearchChoices';
import { useOnline } from '../../hooks/useOnline';
import { FilterChip } from './FilterChip';

interface Props {
  found: Found;
  /** Given while the list covers the map's own button. */
  onFindPlace: (() => void) | null;
}

/** How many jobs there are, and the name of the centre that they are measured from. */
export function ResultsHeading({ found, onFindPlace }: Props): ReactElement {
  const { t } = useTranslation(['search', 'location', 'places']);
  const centre = useCentre();
  const radius = useChoice('radius');
  const locating = useChoice('fix') === null;
  const searching = useOnline() && found.loading;
  const narrow = useNarrow();
  const count = found.jobs.length;

  function title(): string {
    if (!found.answered) return count > 0 ? t('saved', { count }) : t('jobs');
    return found.truncated ? t('nearestOnly', { most: count }) : t('within', { count, radius });
  }
  function caption(): string {
    if (!centre) return locating ? t('location:locating') : t('soonestFirst');
    if (searching) return t('searching');
    const name = centre.label || t(`location:${centre.kind}`);
    return narrow ? name : t('nearestFirst', { centre: name });
  }
  return (
    <>
      <Stack grow gap="none">
        <Text heading accessibilityLiveRegion="polite">
          {title()}
        </Text>
        <Text size="caption" ink="muted" numberOfLines={1}>
          {caption()}
        </Text>
      </Stack>
      <Row gap="xs">
        {onFindPlace && (
          <Chip folded icon="search" label={t('places:findPlace')} onPress={onFindPlace} />
        )}
        {centre && <FilterChip jobCount={count} folded={narrow || onFindPlace !== null} />}
      </Row>
    </>
  );
}
