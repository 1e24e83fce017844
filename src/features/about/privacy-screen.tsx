import type { ReactElement } from 'react';
import { goBack } from '@/core/links';
import { strings } from '@/core/strings';
import { Button } from '@/core/ui/button';
import { Card } from '@/core/ui/card';
import { Message } from '@/core/ui/message';
import { Screen } from '@/core/ui/screen';
import { ScrollPage } from '@/core/ui/scroll-page';
import { useSheetControl } from '@/core/ui/sheet/control';
import { Text } from '@/core/ui/text';
import { TitleSlab } from '@/core/ui/title-slab';
import { Credits } from './credits';
import { EraseSheet } from './erase-sheet';
import { OnlineMapSwitch } from './online-map-switch';

/** The promise in plain words, the user's two controls, and the credits. */
export function PrivacyScreen({ onErase }: { onErase(): void }): ReactElement {
  const eraseSheet = useSheetControl();
  const text = strings.about;
  return (
    <Screen>
      <TitleSlab title={text.title} onBack={goBack} />
      <ScrollPage>
        <Message title={text.promise} detail={text.promiseDetail} />
        {[text.kept, text.sent].map(({ title, points }) => (
          <Card key={title}>
            <Text role="heading" size="headline" bold>
              {title}
            </Text>
            {points.map((point) => (
              <Text key={point}>{point}</Text>
            ))}
          </Card>
        ))}
        <OnlineMapSwitch />
        <Button kind="danger" label={text.erase} onPress={eraseSheet.open} />
        <Credits />
      </ScrollPage>
      <EraseSheet control={eraseSheet} onErase={onErase} />
    </Screen>
  );
}
