export const reminderAlerts = {
  whyUnavailable: async () => 'A browser cannot remind you once it is closed. Use the phone app.',
  schedule: async () => {},
  onTap: () => () => {},
};
