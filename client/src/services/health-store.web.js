export const healthStore = {
  name: 'your health store',
  whyUnavailable: async () => 'A browser has no health store. Use the phone app to export meals.',
};
