import { Signpost, TriangleAlert } from 'lucide-react';
import type { ReactElement } from 'react';
import { Button } from '../components/Button';
import { Empty } from '../components/States';
import { useWords } from './wording';

export function NotFound(): ReactElement {
  const t = useWords();
  return <Empty icon={Signpost}>{t('notFound')}</Empty>;
}

/** Reloading also mends the usual cause: a page's script that a new release has replaced. */
export function Crashed(): ReactElement {
  const t = useWords();
  const reload = <Button onClick={() => location.reload()}>{t('reload')}</Button>;
  return (
    <Empty icon={TriangleAlert} action={reload}>
      {t('crashed')}
    </Empty>
  );
}
