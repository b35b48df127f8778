import Check from 'lucide-react-native/icons/check';
import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactElement } from 'react';
import type { Checklist } from '../../store/checklists/getChecklists';
import { Chip } from '../../ui/Chip';

export function ChecklistChip({ checklist }: { checklist: Checklist }): ReactElement {
  const { shots, takenCount } = checklist;
  return (
    <Chip
      icon={takenCount === shots.length ? Check : ListChecks}
      tone={takenCount > 0 ? 'primary' : 'neutral'}
      label={`${takenCount}/${shots.length}`}
    />
  );
}
