import type { ReactElement } from 'react';
import { Share } from 'react-native';
import { useStore } from 'zustand';
import { useCore } from '@/core/core-context';
import { strings } from '@/core/strings';
import { radius, space, themedStyles } from '@/core/theme/theme';
import { Button } from '@/core/ui/button';
import { Card } from '@/core/ui/card';
import { ScrollPage } from '@/core/ui/scroll-page';
import { Text } from '@/core/ui/text';
import { useSaved, useSavedItems } from '../../presentation/saved-context';
import { writeListText } from '../domain/list-text';

/** Shows the list as text, and hands it to the share sheet when asked. */
export function ExportCard(): ReactElement {
  const items = useSavedItems();
  const status = useStore(useSaved().store, (state) => state.status);
  return (
    <Card>
      <Text role="heading" size="headline" bold>
        {strings.transfer.send}
      </Text>
      {items.length > 0 ? (
        <SharedText message={writeListText(items)} />
      ) : status === 'loading' ? null : (
        <Text color="secondary">
          {status === 'ready'
            ? strings.transfer.nothingToSend
            : strings.saved.locked[status]}
        </Text>
      )}
    </Card>
  );
}

function SharedText({ message }: { message: string }): ReactElement {
  const { notices } = useCore();
  const styles = useStyles();
  const text = strings.transfer;

  function share(): void {
    Share.share({ message }).catch((error: Error) => {
      // A browser reports a closed share sheet as an error.
      if (error.name === 'AbortError') return;
      notices.show({ topic: 'share', text: text.cannotShare });
    });
  }

  return (
    <>
      <Text color="secondary">{text.sendDetail}</Text>
      <ScrollPage
        nestedScrollEnabled
        style={styles.box}
        contentContainerStyle={styles.content}
      >
        <Text testID="export-text" size="caption" selectable>
          {message}
        </Text>
      </ScrollPage>
      <Button label={text.share} onPress={share} />
    </>
  );
}

const useStyles = themedStyles((colors, textScale) => ({
  // Six and a half lines, so that a longer list is seen to scroll.
  box: {
    maxHeight: space.m + 117 * textScale,
    borderRadius: radius.slab,
    backgroundColor: colors.tint,
  },
  content: { padding: space.m },
}));
