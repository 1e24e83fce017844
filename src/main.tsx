// expo-router's own entry, with the app's services above the router. The router
// can remount its root layout, as on the browser's Back, and they must outlive it.
import '@expo/metro-runtime';
import { App as Router } from 'expo-router/build/qualified-entry';
import { renderRootComponent } from 'expo-router/build/renderRootComponent';
import { AppProvider } from '@/shell/app-provider';

renderRootComponent(() => (
  <AppProvider>
    <Router />
  </AppProvider>
));
