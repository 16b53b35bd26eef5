import type { ReactElement } from 'react';
import { HeaderBar, type HeaderBarProps } from '../components/HeaderBar';
import { OfflineBanner } from '../components/OfflineBanner';
import { useOnline } from '../hooks/useOnline';

export function PageHeader(bar: HeaderBarProps): ReactElement {
  const online = useOnline();
  return (
    <>
      <HeaderBar {...bar} />
      {!online && <OfflineBanner />}
    </>
  );
}
