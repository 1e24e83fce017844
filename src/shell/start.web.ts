// A browser has no `+native-intent`, so its address is set before the router reads it.
import { launch } from './launch';
import { runningApp } from './running-app';

void launch(runningApp(), location.href).then((path) => {
  history.replaceState(null, '', location.origin + path);
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- An import would run first.
  require('expo-router/entry');
});
