import { createNavigationContainerRef } from '@react-navigation/native';

/** Navigates from outside a screen, such as from a toast. */
export const navigationRef = createNavigationContainerRef();
