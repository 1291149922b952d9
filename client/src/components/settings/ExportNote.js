import { useStore } from 'zustand';
import { useAccount } from '../../hooks/account';
import { healthStore } from '../../services/health-store';
import { exportStatusOf } from '../../store/health/export';
import { AppText } from '../common/AppText';

/** A line on a meal that the health store is behind on. */
export function ExportNote({ meal }) {
  const status = useStore(exportStatusOf(useAccount()), (statuses) => statuses[meal.id]);
  if (!status) return null;
  return (
    <AppText variant="tag" tone={status === 'failed' ? 'orange' : 'soft'}>
      {status === 'failed'
        ? `Couldn't update ${healthStore.name} · will retry`
        : `Goes to ${healthStore.name} after ${meal.time}`}
    </AppText>
  );
}
