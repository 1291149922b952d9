import { useState } from 'react';
import { EmptyState } from '../components/common/EmptyState';
import { Screen } from '../components/common/Screen';
import { ReviewEditor } from '../components/review/ReviewEditor';
import { layout } from '../constants/theme';
import { useAccount, useRecords } from '../hooks/account';

export function MealReview({ route: { params } }) {
  const { replica } = useAccount();
  const stored = useRecords(() => replica.find('meals', params.mealId));
  const fullyLoaded = useRecords((state) => state.fullyLoaded);
  // If another device deletes the meal meanwhile, the edits here can still be saved.
  const [lastSeen, setLastSeen] = useState(stored);
  if (stored && stored !== lastSeen) setLastSeen(stored);
  const meal = stored ?? (lastSeen?.id === params.mealId ? lastSeen : null);

  if (meal) return <ReviewEditor key={meal.id} meal={meal} />;
  return (
    <Screen title="Meal review" contentStyle={layout.centre}>
      {fullyLoaded ? (
        <EmptyState icon="search" title="This meal is gone" hint="It was discarded or deleted." />
      ) : (
        <EmptyState busy title="Opening the meal" />
      )}
    </Screen>
  );
}
