import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import type { ReactElement } from 'react';
import { Linking } from 'react-native';
import { useCore } from '../core-context';
import { strings } from '../strings';
import { ListRow } from './list-row';

interface ExternalLinkProps {
  name: string;
  detail?: string;
  url: string;
}

/** A row that hands a web page to the user's browser. */
export function ExternalLink({ url, ...row }: ExternalLinkProps): ReactElement {
  const { notices } = useCore();
  const open = (): void => {
    Linking.openURL(url).catch(() =>
      notices.show({ topic: 'link', text: strings.cannotOpen(url) }),
    );
  };
  return (
    <ListRow
      {...row}
      role="link"
      isQuiet
      glyph={ArrowUpRight}
      iconColor="blue"
      onPress={open}
    />
  );
}
