import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ComponentType } from 'react';
import { registerWidgets } from './widgets/adapter';

/** What every entry point does once it has made its services. */
export function register(Root: ComponentType) {
  void preventAutoHideAsync();
  registerWidgets();
  registerRootComponent(Root);
}
