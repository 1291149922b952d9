import { useShallow } from 'zustand/react/shallow';
import { useRecords } from '../../hooks/account';
import { draftsOf } from '../../store/meal-queries';
import { Card } from '../common/Card';
import { MealRow } from '../diary/MealRow';

const SHOWN = 3;

export function DraftsCard({ onOpen }) {
  const drafts = useRecords(useShallow(draftsOf));
  if (drafts.length === 0) return null;
  return (
    <Card title={`${drafts.length} ${drafts.length === 1 ? 'meal' : 'meals'} to review`}>
      {drafts.slice(0, SHOWN).map((draft) => (
        <MealRow key={draft.id} meal={draft} standalone onPress={() => onOpen(draft.id)} />
      ))}
    </Card>
  );
}
