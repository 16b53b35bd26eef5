import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Stack } from '../../components/Layout';
import { Text } from '../../components/Text';
import type { Found } from '../../hooks/search/useJobSearch';
import { useCentre, useChoice } from '../../hooks/search/useSearchChoices';
import { useOnline } from '../../hooks/useOnline';
import { FilterChip } from './FilterChip';

/** How many jobs there are, and the name of the centre that they are measured from. */
export function ResultsHeading({ found }: { found: Found }): ReactElement {
  const { t } = useTranslation(['search', 'location']);
  const centre = useCentre();
  const radius = useChoice('radius');
  const locating = useChoice('fix') === null;
  const searching = useOnline() && found.loading;
  const count = found.jobs.length;

  function title(): string {
    if (!found.answered) return count > 0 ? t('saved', { count }) : t('jobs');
    return found.truncated ? t('nearestOnly', { most: count }) : t('within', { count, radius });
  }
  function caption(): string {
    if (!centre) return locating ? t('location:locating') : t('soonestFirst');
    if (searching) return t('searching');
    return t('nearestFirst', { centre: centre.label || t(`location:${centre.kind}`) });
  }
  return (
    <>
      <Stack grow gap="none">
        <Text heading accessibilityLiveRegion="polite" maxFontSizeMultiplier={1.5}>
          {title()}
        </Text>
        <Text size="caption" ink="muted" numberOfLines={1} maxFontSizeMultiplier={1.5}>
          {caption()}
        </Text>
      </Stack>
      {centre && <FilterChip jobCount={count} />}
    </>
  );
}
