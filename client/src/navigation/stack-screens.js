import { EditGoal } from '../screens/EditGoal';
import { EditPreferences } from '../screens/EditPreferences';
import { MealReview } from '../screens/MealReview';
import { MyProfile } from '../screens/MyProfile';

/** The screens above the tabs, with their web addresses under /app/. */
export const stackScreens = {
  MealReview: { component: MealReview, title: 'Meal review', path: 'meal/:mealId' },
  MyProfile: { component: MyProfile, title: 'My profile', path: 'profile' },
  EditGoal: { component: EditGoal, title: 'Goal and targets', path: 'profile/goal' },
  EditPreferences: { component: EditPreferences, title: 'Food preferences', path: 'profile/preferences' },
};
