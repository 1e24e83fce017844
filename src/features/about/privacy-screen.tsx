import type { ReactElement, ReactNode } from 'react';
import { openTransfer } from '@/core/links';
import { strings } from '@/core/strings';
import { Button } from '@/core/ui/button';
import { Card } from '@/core/ui/card';
import { Message } from '@/core/ui/message';
import { Screen } from '@/core/ui/screen';
import { ScrollPage } from '@/core/ui/scroll-page';
import { useSheetControl } from '@/core/ui/sheet/control';
import { Text } from '@/core/ui/text';
import { TitleSlab } from '@/core/ui/title-slab';
import { useNearby } from '@/features/nearby/presentation/nearby-context';
import { Credits } from './credits';
import { EraseSheet } from './erase-sheet';
import { OnlineMapSwitch } from './online-map-switch';

/** The promise in plain words, the user's controls, and the credits. */
export function PrivacyScreen({ onErase }: { onErase(): void }): ReactElement {
  const eraseSheet = useSheetControl();
  const hasOnlineMap = Boolean(useNearby().mapTilesUrl);
  const text = strings.about;
  return (
    <Screen>
      <TitleSlab title={text.title} hasBack />
      <ScrollPage>
        <Message title={text.promise} detail={text.promiseDetail} />
        <Topic
          title={text.kept.title}
          points={text.kept.points(hasOnlineMap)}
        />
        <Topic
          title={text.sent.title}
          points={text.sent.points(hasOnlineMap)}
        />
        <Topic {...text.newPhone}>
          <Button
            kind="secondary"
            label={strings.transfer.title}
            onPress={openTransfer}
          />
        </Topic>
        {hasOnlineMap && <OnlineMapSwitch />}
        <Button kind="danger" label={text.erase} onPress={eraseSheet.open} />
        <Credits />
      </ScrollPage>
      <EraseSheet
        control={eraseSheet}
        hasOnlineMap={hasOnlineMap}
        onErase={onErase}
      />
    </Screen>
  );
}

interface TopicProps {
  title: string;
  points: string[];
  children?: ReactNode;
}

function Topic({ title, points, children }: TopicProps): ReactElement {
  return (
    <Card>
      <Text role="heading" size="headline" bold>
        {title}
      </Text>
      {points.map((point) => (
        <Text key={point}>{point}</Text>
      ))}
      {children}
    </Card>
  );
}
