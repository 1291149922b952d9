import { isRunningInExpoGo } from 'expo';
import { Linking } from 'react-native';
import { dateAt } from '../../../core/days.js';

// Loaded on use, because it throws on import where its native half is missing, as in Expo Go.
const healthKit = () => require('@kingstinct/react-native-healthkit');

const SHARING_AUTHORIZED = 2;
const TAG_KEY = 'NutritionDiaryMeal';
const quantities = {
  kcal: { type: 'HKQuantityTypeIdentifierDietaryEnergyConsumed', unit: 'kcal' },
  proteinG: { type: 'HKQuantityTypeIdentifierDietaryProtein', unit: 'g' },
  carbG: { type: 'HKQuantityTypeIdentifierDietaryCarbohydrates', unit: 'g' },
  fatG: { type: 'HKQuantityTypeIdentifierDietaryFatTotal', unit: 'g' },
};
const types = Object.values(quantities).map(({ type }) => type);

// All four or none: without one of them, an edit could not remove what was written before.
const hasAccess = async () =>
  types.every((type) => healthKit().authorizationStatusFor(type) === SHARING_AUTHORIZED);

/** HealthKit, write-only. An entry is `{date, time, type, values}`, and `tag` names its samples. */
export const healthStore = {
  name: 'Apple Health',
  howToAllow:
    'In the Health app, tap your picture, then Apps, then Nutrition Diary, and allow all four values. Then switch this on again.',
  openSettings: () => Linking.openURL('x-apple-health://'),
  hasAccess,

  async whyUnavailable() {
    if (isRunningInExpoGo()) return 'Expo Go cannot reach Apple Health. Use a full build of the app.';
    return healthKit().isHealthDataAvailable() ? null : 'This device does not have Apple Health.';
  },

  async requestAccess() {
    // Resolves to true even when the user refuses.
    await healthKit().requestAuthorization({ toShare: types });
    return hasAccess();
  },

  async write(tag, { date, time, values }) {
    const eatenAt = dateAt(date, time);
    for (const [key, value] of Object.entries(values)) {
      const { type, unit } = quantities[key];
      const sample = await healthKit().saveQuantitySample(type, unit, value, eatenAt, eatenAt, {
        [TAG_KEY]: tag,
      });
      if (!sample) throw new Error('Apple Health did not save a sample.');
    }
  },

  async remove(tag, { values }) {
    for (const key of Object.keys(values))
      await healthKit().deleteObjects(quantities[key].type, {
        metadata: { withMetadataKey: TAG_KEY, value: tag },
      });
  },
};
