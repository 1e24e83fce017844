import { router } from 'expo-router';

// `navigate`, not `push`, so that a double tap opens a page once.
export const openStop = (code: string): void =>
  router.navigate({ pathname: '/stop/[code]', params: { code } });

export const openStation = (id: string): void =>
  router.navigate({ pathname: '/station/[id]', params: { id } });

export const openLine = (code: string): void =>
  router.navigate({ pathname: '/line/[code]', params: { code } });

/** `to`, a destination's code, tells the directions apart where both call at the stop. */
export const openBusRoute = (
  service: string,
  stop?: string,
  to?: string,
): void =>
  router.navigate({
    pathname: '/bus/[service]',
    params: { service, ...(stop && { stop }), ...(to && { to }) },
  });

export const openTransfer = (): void => router.navigate('/transfer');

/** Closes any pages above the tabs, or a second set would open over them. */
export const openTab = (path: '/' | '/search' | '/saved'): void =>
  router.canDismiss() ? router.dismissTo(path) : router.navigate(path);

export const openSearch = (): void => openTab('/search');

export const openPrivacy = (): void => router.navigate('/privacy');

export const goHome = (): void => openTab('/');
