import { router } from 'expo-router';

// `navigate`, not `push`, so that a double tap opens a page once.
export const openStop = (code: string): void =>
  router.navigate({ pathname: '/stop/[code]', params: { code } });

export const openStation = (id: string): void =>
  router.navigate({ pathname: '/station/[id]', params: { id } });

export const openLine = (code: string): void =>
  router.navigate({ pathname: '/line/[code]', params: { code } });

export const openSearch = (): void => router.navigate('/search');

export const openPrivacy = (): void => router.navigate('/privacy');

export const goHome = (): void => router.dismissTo('/');

/** Goes back, or to Nearby from a page that a link opened. */
export const goBack = (): void =>
  router.canGoBack() ? router.back() : router.replace('/');
