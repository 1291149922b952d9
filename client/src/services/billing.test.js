import { Linking, Platform } from 'react-native';
import { createBilling } from './billing';

test("managing a subscription opens this phone's store", async () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue();
  await createBilling({}).openManagement();
  const store = { ios: 'https://apps.apple.com/', android: 'https://play.google.com/' }[Platform.OS];
  expect(openURL).toHaveBeenCalledWith(expect.stringContaining(store));
});
