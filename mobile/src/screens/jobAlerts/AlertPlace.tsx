import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../components/Chip';
import { Row, Stack } from '../../components/Layout';
import { Text } from '../../components/Text';
import type { NamedPoint } from '../../data/search/searchChoices';
import { PlaceFinder } from '../places/PlaceFinder';

interface Props {
  /** Null follows the home area. */
  value: NamedPoint | null;
  home: NamedPoint | null;
  onChange: (place: NamedPoint | null) => void;
}

export function AlertPlace({ value, home, onChange }: Props): ReactElement {
  const { t } = useTranslation(['jobAlerts', 'location']);
  const [lastPlace, setLastPlace] = useState(value);
  const place = value ?? lastPlace;
  return (
    <Stack gap="xs">
      <Text bold>{t('around')}</Text>
      {(home ?? place) && (
        <Row wrap gap="xs" role="radiogroup" aria-label={t('around')}>
          {home && (
            <Chip
              role="radio"
              icon="home-outline"
              label={t('location:home')}
              selected={!value}
              onPress={() => onChange(null)}
            />
          )}
          {place && (
            <Chip
              role="radio"
              icon="location-outline"
              label={place.label}
              selected={value !== null}
              onPress={() => onChange(place)}
            />
          )}
        </Row>
      )}
      <PlaceFinder
        onPick={(picked) => {
          setLastPlace(picked);
          onChange(picked);
        }}
      />
      <Text size="caption" ink="muted">
        {t('neverPosition')}
      </Text>
    </Stack>
  );
}
