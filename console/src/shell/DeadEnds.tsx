import { CONSOLE_PATH } from '@hitohi/core/contract/console';
import { Signpost, TriangleAlert } from 'lucide-react';
import type { ReactElement } from 'react';
import { Button } from '../components/Button';
import { Empty } from '../components/States';
import { useWords } from './wording';

/** A fresh load, which works whatever state the page was left in. */
function WayBack(): ReactElement {
  const t = useWords();
  return <Button onClick={() => location.assign(CONSOLE_PATH)}>{t('toToday')}</Button>;
}

export function NotFound(): ReactElement {
  const t = useWords();
  return (
    <Empty icon={Signpost} action={<WayBack />}>
      {t('notFound')}
    </Empty>
  );
}

/** Reloading also mends the usual cause: a page's script that a new release has replaced. */
export function Crashed(): ReactElement {
  const t = useWords();
  const ways = (
    <div className="flex flex-wrap justify-center gap-2">
      <WayBack />
      <Button look="primary" onClick={() => location.reload()}>
        {t('reload')}
      </Button>
    </div>
  );
  return (
    <Empty icon={TriangleAlert} action={ways}>
      {t('crashed')}
    </Empty>
  );
}
