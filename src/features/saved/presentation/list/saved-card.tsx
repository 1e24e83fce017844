import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { openStation, openStop } from '@/core/links';
import { strings } from '@/core/strings';
import { space } from '@/core/theme/theme';
import { Text } from '@/core/ui/text';
import { Touchable } from '@/core/ui/touchable';
import type { SavedItem } from '../../domain/saved-item';
import { useItemActions, type OpenSheet } from '../use-item-actions';
import { useAbsence, useItemNames } from '../use-place-name';
import { CardFace } from './card-face';

interface SavedCardProps {
  item: SavedItem;
  openSheet: OpenSheet;
}

/** A saved stop or station. A tap opens it. */
export function SavedCard({ item, openSheet }: SavedCardProps): ReactElement {
  const { title } = useItemNames(item);
  const isGone = useAbsence(item) !== null;
  const { names, run } = useItemActions(item, openSheet);
  const isStop = item.kind === 'bus_stop';
  const text = strings.saved;

  // The buttons are the card's siblings: nested ones are lost to screen readers.
  return (
    <>
      <Touchable
        onPress={() => (isStop ? openStop : openStation)(item.refId)}
        accessibilityActions={names.map((name) => ({
          name,
          label: text[name],
        }))}
        onAccessibilityAction={(event) => run(event.nativeEvent.actionName)}
      >
        <CardFace item={item} />
      </Touchable>
      <Touchable
        aria-label={text.menu(title)}
        onPress={() => openSheet('menu', item)}
        style={[styles.corner, styles.top]}
      >
        <Text color="secondary" maxFontSizeMultiplier={1}>
          •••
        </Text>
      </Touchable>
      {(isGone || (isStop && item.services.length === 0)) && (
        <Touchable
          aria-label={isGone ? undefined : text.pickAt(title)}
          onPress={() => run(isGone ? 'delete' : 'myBuses')}
          style={[styles.corner, styles.bottom]}
        >
          <Text color="blue">{isGone ? text.delete : text.pick}</Text>
        </Touchable>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  corner: {
    position: 'absolute',
    right: 0,
    justifyContent: 'center',
    paddingLeft: space.xs,
    paddingRight: space.side,
  },
  top: { top: 0, alignItems: 'flex-end' },
  bottom: { bottom: 2 },
});
