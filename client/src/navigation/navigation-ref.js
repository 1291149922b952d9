import { createNavigationContainerRef } from '@react-navigation/native';

/** For navigating from outside a screen, such as a tapped notification. */
export const navigationRef = createNavigationContainerRef();
