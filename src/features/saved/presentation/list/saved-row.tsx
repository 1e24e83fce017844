import Trash from 'lucide-react-native/icons/trash';
import { useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { strings } from '@/core/strings';
import { radius, space, themedStyles } from '@/core/theme/theme';
import { Icon } from '@/core/ui/icon';
import { Row } from '@/core/ui/row';
import { Text } from '@/core/ui/text';
import type { SavedItem } from '../../domain/saved-item';
import { CardMotion } from '../gestures/card-motion';
import type { HoldStore } from '../gestures/hold';
import type { OpenSheet } from '../use-item-actions';
import { SavedCard } from './saved-card';

interface SavedRowProps {
  item: SavedItem;
  hold: HoldStore;
  openSheet: OpenSheet;
}

/** A card in the list: it follows a swipe, and slides aside for a dragged card. */
export function SavedRow({
  item,
  hold,
  openSheet,
}: SavedRowProps): ReactElement {
  const styles = useStyles();
  const card = useRef<View>(null);
  const moving = useStore(hold, (held) =>
    held?.gesture === 'drag' || held?.item.id === item.id ? held : null,
  );
  const isLifted = moving?.gesture === 'drag' && moving.item.id === item.id;

  return (
    <>
      {moving?.gesture === 'swipe' && (
        <Row aria-hidden style={styles.behind}>
          <Icon glyph={Trash} color="onAccent" />
          <Text bold color="onAccent">
            {strings.saved.delete}
          </Text>
        </Row>
      )}
      <View
        ref={card}
        testID={`saved-item-${item.refId}`}
        style={[styles.card, isLifted && styles.lifted]}
      >
        <SavedCard item={item} openSheet={openSheet} />
      </View>
      {moving && (
        <CardMotion key={item.id} id={item.id} card={card} hold={moving} />
      )}
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  // A pressed card fades, and the red must not show through it.
  card: {
    marginBottom: space.s,
    borderRadius: radius.card,
    backgroundColor: colors.page,
  },
  lifted: { opacity: 0 },
  behind: {
    ...StyleSheet.absoluteFill,
    bottom: space.s,
    justifyContent: 'flex-end',
    paddingRight: space.l,
    borderRadius: radius.card,
    backgroundColor: colors.red,
  },
}));
