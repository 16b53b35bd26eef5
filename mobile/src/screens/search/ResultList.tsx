import { RADII_KM } from '@hitohi/core/enums';
import { MAX_RESULTS } from '@hitohi/core/rules/search';
import { SPACE } from '@hitohi/core/theme';
import { useNavigation } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Stack } from '../../components/Layout';
import { ListCell } from '../../components/ListCell';
import { FailureBanner, LoadingState } from '../../components/States';
import { Text } from '../../components/Text';
import { useApplications } from '../../hooks/applications/useApplications';
import type { Found, FoundJob } from '../../hooks/search/useJobSearch';
import { useChoice, useChoose } from '../../hooks/search/useSearchChoices';
import { useOnline } from '../../hooks/useOnline';
import type { Navigation } from '../../navigation/params';
import { LocationNote } from './LocationNote';
import { ResultRow } from './ResultRow';

function Remark({ children }: { children: string }): ReactElement {
  return (
    <Text ink="muted" align="center" style={styles.remark}>
      {children}
    </Text>
  );
}

function WidenButton(): ReactElement | null {
  const { t } = useTranslation('search');
  const choose = useChoose();
  const current = useChoice('radius');
  const radius = RADII_KM.find((km) => km > current);
  if (radius === undefined) return null;
  return <Button label={t('widen', { radius })} onPress={() => choose({ radius })} />;
}

/** Why the list ends where it does, and what can be done about it. */
function ListEnd({
  found: { jobs, answered, truncated, error },
}: {
  found: Found;
}): ReactElement | null {
  const { t } = useTranslation('search');
  const navigation = useNavigation<Navigation>();
  const online = useOnline();
  if (!answered && !online) return <Remark>{t('connectForMore')}</Remark>;
  if (!answered) return jobs.length === 0 && !error ? <LoadingState /> : null;
  return (
    <Stack>
      {jobs.length === 0 && <Remark>{t('noMatch')}</Remark>}
      {jobs.length === 0 && <WidenButton />}
      {truncated && <Remark>{t('cut', { most: MAX_RESULTS })}</Remark>}
      <Button
        kind="secondary"
        icon="flash-outline"
        label={t('alertMe')}
        onPress={() => navigation.navigate('NewAlert')}
      />
    </Stack>
  );
}

export function ResultList({
  found,
  onOpen,
}: {
  found: Found;
  onOpen: (jobId: string) => void;
}): ReactElement {
  const applications = useApplications().data;
  const online = useOnline();
  const list = useRef<FlashListRef<FoundJob>>(null);
  useEffect(() => list.current?.scrollToTop(), [found.searchId]);

  return (
    <FlashList
      ref={list}
      testID="results"
      data={found.jobs}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <View style={styles.spaced}>
          <ResultRow job={item} applications={applications} onOpen={onOpen} />
        </View>
      )}
      CellRendererComponent={ListCell}
      ListHeaderComponent={
        <>
          <LocationNote />
          {online && found.error && (
            <View style={styles.spaced}>
              <FailureBanner error={found.error} onRetry={found.retry} />
            </View>
          )}
        </>
      }
      ListFooterComponent={<ListEnd found={found} />}
      // Otherwise a nearer job that arrives would be put above the top edge, unseen.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.list}
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.lg },
  spaced: { paddingBottom: SPACE.sm },
  remark: { paddingVertical: SPACE.xs },
});
