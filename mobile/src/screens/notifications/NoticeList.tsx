import { SPACE } from '@hitohi/core/theme';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { ListCell } from '../../components/ListCell';
import { EmptyState, FailureBanner } from '../../components/States';
import { usePullToRefresh } from '../../components/usePullToRefresh';
import { useNotices } from '../../hooks/notices/useNotices';
import { useOpenNotice } from '../../hooks/notices/useOpenNotice';
import { useNow } from '../../hooks/useNow';
import { NoticeRow } from './NoticeRow';

/** Left on, a notice that arrives would be added above the top edge, out of sight. */
const SHOW_ARRIVALS = { disabled: true };

export function NoticeList(): ReactElement {
  const { t } = useTranslation('notifications');
  const notices = useNotices();
  const now = useNow();
  const open = useOpenNotice();
  const refreshControl = usePullToRefresh(notices.refetch);

  function loadOlder(): void {
    if (notices.hasNextPage && !notices.isFetchingNextPage) void notices.fetchNextPage();
  }

  if (notices.data?.length === 0) {
    return <EmptyState icon="notifications-outline" message={t('empty')} />;
  }
  return (
    <FlashList
      testID="notices"
      data={notices.data}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <View style={styles.row}>
          <NoticeRow notice={item} now={now} onOpen={open} />
        </View>
      )}
      CellRendererComponent={ListCell}
      onEndReached={loadOlder}
      refreshControl={refreshControl}
      maintainVisibleContentPosition={SHOW_ARRIVALS}
      contentContainerStyle={styles.list}
      ListFooterComponent={notices.hasNextPage ? <OlderNotices onLoad={loadOlder} /> : null}
    />
  );
}

/** Reaching the end loads the next page. The button is for a load that a reload has cut short. */
function OlderNotices({ onLoad }: { onLoad: () => void }): ReactElement {
  const { t } = useTranslation('notifications');
  const { error, isFetchNextPageError, isFetchingNextPage } = useNotices();
  if (isFetchNextPageError) return <FailureBanner error={error} onRetry={onLoad} />;
  return <Button kind="quiet" label={t('older')} busy={isFetchingNextPage} onPress={onLoad} />;
}

const styles = StyleSheet.create({
  list: { padding: SPACE.lg },
  row: { paddingBottom: SPACE.sm },
});
