import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { openPrivacy } from '../links';
import { strings } from '../strings';
import { IconButton } from './icon-button';

/** Opens the privacy promise and the credits. */
export function InfoButton(): ReactElement {
  return (
    <IconButton glyph={Info} label={strings.about.open} onPress={openPrivacy} />
  );
}
