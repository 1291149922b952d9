import { isRunningInExpoGo } from 'expo';
import { dateAt } from '../../../core/days.js';

// Loaded on use, because it can throw on import where its native half is missing, as in Expo Go.
const library = () => require('react-native-health-connect');

const MINUTE_MS = 60_000;
const MANUAL_ENTRY = 3;
const writeNutrition = { accessType: 'write', recordType: 'Nutrition' };
const mealTypes = { breakfast: 1, lunch: 2, dinner: 3, snack: 4 };
const recordFields = {
  kcal: { field: 'energy', unit: 'kilocalories' },
  proteinG: { field: 'protein', unit: 'grams' },
  carbG: { field: 'totalCarbohydrate', unit: 'grams' },
  fatG: { field: 'totalFat', unit: 'grams' },
};
const problemsBySdkStatus = {
  1: 'This phone does not have Health Connect.',
  2: 'Install or update Health Connect from Google Play first.',
};

async function connect() {
  await library().initialize();
  return library();
}

const allowsWriting = (granted) =>
  granted.some(({ accessType, recordType }) => accessType === 'write' && recordType === 'Nutrition');

async function write(tag, { date, time, type, values }) {
  const start = dateAt(date, time);
  // A record has to end after it starts, and not in the future.
  const end = new Date(Math.min(start.getTime() + MINUTE_MS, Date.now()));
  const nutrients = Object.entries(values).map(([key, value]) => {
    const { field, unit } = recordFields[key];
    return [field, { value, unit }];
  });
  const record = {
    recordType: 'Nutrition',
    startTime: start.toISOString(),
    endTime: end.toISOString(),
    mealType: mealTypes[type],
    metadata: { clientRecordId: tag, clientRecordVersion: Date.now(), recordingMethod: MANUAL_ENTRY },
    ...Object.fromEntries(nutrients),
  };
  await (await connect()).insertRecords([record]);
}

/** Health Connect, write-only. An entry is `{date, time, type, values}`, and `tag` names its record. */
export const healthStore = {
  name: 'Health Connect',
  howToAllow:
    'In Health Connect, open App permissions, then Nutrition Diary, and allow Nutrition. Then switch this on again.',
  openSettings: async () => library().openHealthConnectSettings(),
  hasAccess: async () => allowsWriting(await (await connect()).getGrantedPermissions()),
  requestAccess: async () => allowsWriting(await (await connect()).requestPermission([writeNutrition])),
  write,

  async whyUnavailable() {
    if (isRunningInExpoGo()) return 'Expo Go cannot reach Health Connect. Use a full build of the app.';
    return problemsBySdkStatus[await library().getSdkStatus()] ?? null;
  },

  async remove(tag, entry) {
    const deleteRecord = async () => (await connect()).deleteRecordsByUuids('Nutrition', [], [tag]);
    // Deleting a record that is already gone fails like any other fault, and without read access the two
    // cannot be told apart. Writing it again under the same id leaves exactly one to delete.
    await deleteRecord().catch(async () => {
      await write(tag, entry);
      await deleteRecord();
    });
  },
};
