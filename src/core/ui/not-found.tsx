import type { ReactElement } from 'react';
import { goHome } from '../links';
import { strings } from '../strings';
import { Button } from './button';
import { Message } from './message';
import { Screen } from './screen';
import { ScrollPage } from './scroll-page';
import { TitleSlab } from './title-slab';

/** The page behind a link to something that does not exist. */
export function NotFound({ message }: { message: string }): ReactElement {
  return (
    <Screen>
      <TitleSlab title={strings.notFound.title} hasBack />
      <ScrollPage>
        <Message title={message} detail={strings.notFound.detail}>
          <Button label={strings.goHome} onPress={goHome} />
        </Message>
      </ScrollPage>
    </Screen>
  );
}
