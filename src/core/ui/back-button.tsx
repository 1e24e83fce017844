import { router } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement } from 'react';
import { useCore } from '../core-context';
import { strings } from '../strings';
import { IconButton } from './icon-button';
import { useSystemBack } from './use-system-back';

/** Goes back. From a page that a link opened, that is to the tab last used. */
export function BackButton(): ReactElement {
  const { lastTab } = useCore();
  const goBack = (): void =>
    router.canGoBack()
      ? router.back()
      : router.replace(lastTab.store.getState().value ?? '/');

  // With no history, Android's own Back would leave the app.
  useSystemBack(() => {
    if (router.canGoBack()) return false;
    goBack();
    return true;
  });

  return (
    <IconButton glyph={ChevronLeft} label={strings.back} onPress={goBack} />
  );
}
