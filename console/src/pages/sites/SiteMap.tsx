import { clsx } from 'clsx';
import { CloudAlert } from 'lucide-react';
import { lazy, type ReactElement, Suspense } from 'react';
import { Empty, Loading } from '../../components/States';
import type { OfflineMapProps } from './map/OfflineMap';
import { useWords } from './wording';

function NoMap(): ReactElement {
  return <Empty icon={CloudAlert}>{useWords()('noMap')}</Empty>;
}

/** Japan's lines and places are a large script. If it fails to load, the form around it lives on. */
const OfflineMap = lazy(() =>
  import('./map/OfflineMap').then(
    (loaded) => ({ default: loaded.OfflineMap }),
    () => ({ default: NoMap }),
  ),
);

export function SiteMap({
  className,
  ...map
}: OfflineMapProps & { className: string }): ReactElement {
  return (
    <div
      className={clsx('relative isolate overflow-hidden rounded-card border bg-surface', className)}
    >
      <Suspense fallback={<Loading />}>
        <OfflineMap {...map} />
      </Suspense>
    </div>
  );
}
