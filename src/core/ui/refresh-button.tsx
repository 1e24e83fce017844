import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { strings } from '../strings';
import { IconButton } from './icon-button';
import type { PullToRefresh } from './use-pull-to-refresh';

/** Does what a pull does, for those who cannot pull. */
export function RefreshButton({
  pull,
  plain,
}: {
  pull: PullToRefresh;
  plain?: boolean;
}): ReactElement {
  return (
    <IconButton
      plain={plain}
      glyph={RefreshCw}
      size={18}
      color={pull.refreshing ? 'green' : 'text'}
      label={strings.refresh}
      onPress={pull.onRefresh}
    />
  );
}
