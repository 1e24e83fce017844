import type { ReactElement } from 'react';
import { strings } from '@/core/strings';
import { Screen } from '@/core/ui/screen';
import { ScrollPage } from '@/core/ui/scroll-page';
import { TapShield } from '@/core/ui/tap-shield';
import { TitleSlab } from '@/core/ui/title-slab';
import { useSavedItems } from '../../presentation/saved-context';
import { ExportCard } from './export-card';
import { ImportCard } from './import-card';

/** There is no account and no server, so the user carries the list as text. */
export function TransferScreen(): ReactElement {
  const count = useSavedItems().length;
  return (
    <Screen hasField>
      <TitleSlab title={strings.transfer.title} hasBack />
      <ScrollPage>
        <ExportCard />
        <ImportCard />
      </ScrollPage>
      {/* Adding places brings Share under the finger. */}
      <TapShield key={count} />
    </Screen>
  );
}
