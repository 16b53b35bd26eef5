import type { Candidate } from '@hitohi/core/contract/console/applications';
import { objectToCancellingHire } from '@hitohi/core/rules/hiring';
import type { ReactElement, ReactNode } from 'react';
import { Button } from '../../components/Button';
import { SelectionBar } from '../../components/SelectionBar';
import type { Selection } from '../../hooks/useSelection';
import type { Decisions } from './useDecisions';
import { useWords } from './wording';

export function CancelHireButton({
  row,
  decide,
}: {
  row: Candidate;
  decide: Decisions;
}): ReactNode {
  const t = useWords();
  if (objectToCancellingHire(row)) return null;
  return (
    <Button look="dangerLink" onClick={() => decide.cancelHire(row)}>
      {t('cancelHire')}
    </Button>
  );
}

interface DecisionBarProps {
  selection: Selection<Candidate>;
  decide: Decisions;
  note?: string;
}

export function DecisionBar({ selection, decide, note }: DecisionBarProps): ReactElement {
  const t = useWords();
  const { selected } = selection;
  return (
    <SelectionBar selection={selection} note={note}>
      <Button look="danger" onClick={() => decide.reject(selected)}>
        {t('reject')}
      </Button>
      <Button look="primary" busy={decide.isBusy} onClick={() => decide.hire(selected)}>
        {t('hire')}
      </Button>
    </SelectionBar>
  );
}
