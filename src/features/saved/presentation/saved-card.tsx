import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { openStation, openStop } from '@/core/links';
import { strings } from '@/core/strings';
import { space } from '@/core/theme/theme';
import { Button } from '@/core/ui/button';
import { Card } from '@/core/ui/card';
import { IconButton } from '@/core/ui/icon-button';
import { More } from '@/core/ui/row-glyphs';
import { useSheetControl } from '@/core/ui/sheet/control';
import { Touchable } from '@/core/ui/touchable';
import {
  useBus,
  useStopsByCode,
} from '@/features/bus/presentation/bus-context';
import type { SavedItem } from '../domain/saved-item';
import { StationContents, StopContents } from './card-contents';
import { ItemMenuSheet } from './item-menu-sheet';
import { MyBusesSheet } from './my-buses-sheet';
import { RenameSheet } from './rename-sheet';
import { useItemActions, type ItemInList } from './use-item-actions';
import { useItemNames, usePlaceName } from './use-place-name';

interface SavedCardProps extends ItemInList {
  /** Whether a press is only the tail of a swipe or a drag. */
  isGestureActive(): boolean;
}

/** Why an item has no live data, if its place is known not to be listed. */
function useAbsence(item: SavedItem): string | null {
  const { isSample } = useBus();
  const hasDirectory = useStopsByCode() !== null;
  if (usePlaceName(item) !== null) return null;
  if (item.kind === 'station') return strings.saved.stationGone;
  if (!hasDirectory) return null;
  return isSample ? strings.bus.notInSample : strings.saved.stopGone;
}

/** A saved stop or station. A tap opens it. */
export const SavedCard = memo(function SavedCard({
  isGestureActive,
  ...inList
}: SavedCardProps) {
  const { item } = inList;
  const menu = useSheetControl();
  const rename = useSheetControl();
  const myBuses = useSheetControl();
  const { title } = useItemNames(item);
  const absence = useAbsence(item);
  const actions = useItemActions(inList, {
    rename: rename.open,
    myBuses: myBuses.open,
  });
  const run = (name: string): void =>
    actions.find((action) => action.name === name)?.run();
  const onTap = (respond: () => void) => (): void => {
    if (!isGestureActive()) respond();
  };
  const [Contents, open] =
    item.kind === 'bus_stop'
      ? [StopContents, openStop]
      : [StationContents, openStation];

  // The buttons are the card's siblings: nested ones are lost to screen readers.
  return (
    <View testID={`saved-item-${item.refId}`}>
      <Touchable
        onPress={onTap(() => open(item.refId))}
        accessibilityActions={actions.map(({ name }) => ({
          name,
          label: strings.saved[name],
        }))}
        onAccessibilityAction={(event) => run(event.nativeEvent.actionName)}
      >
        <Card>
          <Contents item={item} absence={absence} />
        </Card>
      </Touchable>
      <View style={styles.menu}>
        <IconButton
          plain
          glyph={More}
          color="secondary"
          label={strings.saved.menu(title)}
          onPress={onTap(menu.open)}
        />
      </View>
      <ItemMenuSheet control={menu} title={title} actions={actions} />
      {rename.phase !== 'closed' && (
        <RenameSheet control={rename} item={item} />
      )}
      {myBuses.phase !== 'closed' && (
        <MyBusesSheet control={myBuses} item={item} />
      )}
      {absence && (
        <View style={styles.delete}>
          <Button
            kind="link"
            label={strings.saved.delete}
            onPress={onTap(() => run('delete'))}
          />
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  menu: { position: 'absolute', top: 10, right: space.xs },
  delete: { position: 'absolute', bottom: 6, right: 0 },
});
