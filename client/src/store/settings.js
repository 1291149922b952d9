import { settingsSchema } from '../../../core/records.js';

export const defaultSettings = settingsSchema.omit({ updatedAt: true }).parse({});

export const settingsEdit = (changes) => ({
  kind: 'settings',
  change: (current) => {
    const before = current ?? defaultSettings;
    return Object.keys(changes).some((key) => changes[key] !== before[key])
      ? { ...before, ...changes }
      : current;
  },
});

export const saveSettings = ({ replica }, changes) => replica.edit([settingsEdit(changes)]);
