import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { strings } from '@/core/strings';
import { radius, space, themedStyles } from '@/core/theme/theme';
import { Icon } from '@/core/ui/icon';
import { useSheetControl } from '@/core/ui/sheet/control';
import { Text } from '@/core/ui/text';
import { Touchable } from '@/core/ui/touchable';
import { useSavedItem } from './saved-context';
import { SetUpSheet } from './sheets/set-up-sheet';

/** The Stop Board's way to pick buses, with the sheet that it opens. */
export function MyBusesButton({ code }: { code: string }): ReactElement {
  const styles = useStyles();
  const sheet = useSheetControl();
  const place = { kind: 'bus_stop', refId: code } as const;
  const hasPicks = Boolean(useSavedItem(place)?.services.length);
  return (
    <>
      <Touchable testID="my-buses" onPress={sheet.open} style={styles.pill}>
        <Icon glyph={Star} size={14} color="amber" filled={hasPicks} />
        <Text maxFontSizeMultiplier={1.4}>{strings.saved.myBuses}</Text>
      </Touchable>
      {sheet.phase !== 'closed' && <SetUpSheet control={sheet} place={place} />}
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: 10,
    borderRadius: radius.slab,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
}));
