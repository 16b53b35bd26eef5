import { consoleApi } from '@hitohi/core/contract/console';
import type { Coordinator } from '@hitohi/core/contract/console/coordinators';
import { objectToRemoving } from '@hitohi/core/rules/coordinators';
import { ROLE_LABELS } from '@hitohi/core/wording/fields';
import { Plus } from 'lucide-react';
import { type ReactElement, useState } from 'react';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { Toolbar } from '../../components/Page';
import { Paged } from '../../components/States';
import { type Column, Table } from '../../components/Table';
import { useToast } from '../../components/Toasts';
import { useCoordinator } from '../../data/session';
import { usePages } from '../../data/usePages';
import { useWrite } from '../../data/useWrite';
import { useFieldLabels } from '../../i18n/fields';
import { useLanguage } from '../../i18n/language';
import { AddCoordinatorDialog } from './AddCoordinatorDialog';
import { useWords } from './wording';

interface CoordinatorTableProps {
  coordinators: Coordinator[];
  onRemove: ((coordinator: Coordinator) => void) | null;
}

function CoordinatorTable({ coordinators, onRemove }: CoordinatorTableProps): ReactElement {
  const t = useWords();
  const labelOf = useFieldLabels();
  const language = useLanguage();
  const me = useCoordinator();
  const columns: Column<Coordinator>[] = [
    {
      heading: labelOf('name'),
      wraps: true,
      cell: ({ id, name }) => (
        <span className="flex flex-wrap items-center gap-x-2 stacked:font-bold">
          {name}
          {id === me.id && <Badge tone="sky">{t('you')}</Badge>}
        </span>
      ),
    },
    { heading: labelOf('email'), wraps: true, selfEvident: true, cell: ({ email }) => email },
    {
      heading: labelOf('role'),
      selfEvident: true,
      cell: ({ role }) => ROLE_LABELS[role][language],
    },
  ];
  if (onRemove) {
    columns.push({
      align: 'end',
      cell: (row) =>
        !objectToRemoving(row, [me, ...coordinators]) && (
          <Button look="dangerLink" onClick={() => onRemove(row)}>
            {t('remove')}
          </Button>
        ),
    });
  }
  return <Table label={t('coordinators')} columns={columns} rows={coordinators} />;
}

export function Coordinators(): ReactElement {
  const t = useWords();
  const me = useCoordinator();
  const toast = useToast();
  const mayChange = me.role === 'administrator';
  const pages = usePages(consoleApi.listCoordinators, {});
  const remove = useWrite(consoleApi.removeCoordinator);
  const [isAdding, setAdding] = useState(false);
  const [leaving, setLeaving] = useState<Coordinator | null>(null);
  const add = (
    <Button look="primary" icon={Plus} onClick={() => setAdding(true)}>
      {t('add')}
    </Button>
  );

  return (
    <>
      <Toolbar actions={mayChange && add}>
        <p className="text-muted">{t('coordinatorsLead')}</p>
      </Toolbar>
      <Paged pages={pages} empty="">
        {(coordinators) => (
          <CoordinatorTable coordinators={coordinators} onRemove={mayChange ? setLeaving : null} />
        )}
      </Paged>
      {isAdding && <AddCoordinatorDialog onClose={() => setAdding(false)} />}
      {leaving && (
        <ConfirmDialog
          destructive
          title={t('removeTitle', { name: leaving.name })}
          description={t(leaving.id === me.id ? 'removeSelfBody' : 'removeBody')}
          submitLabel={t('remove')}
          onConfirm={() => remove({ id: leaving.id }).then(() => toast(t('removed', leaving)))}
          onClose={() => setLeaving(null)}
        />
      )}
    </>
  );
}
