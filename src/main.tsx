import '@expo/metro-runtime';
import { ctx } from 'expo-router/_ctx';
import { renderRootComponent } from 'expo-router/build/renderRootComponent';
import { Root } from '@/shell/root';
import { startApp } from '@/shell/running-app';

// Outside React, which may throw a first render away and would start it twice.
const running = startApp();

renderRootComponent(() => <Root running={running} routes={ctx} />);
