import type { ReactElement } from 'react';
import { strings } from '@/core/strings';
import { Button } from '@/core/ui/button';
import { useSheetControl } from '@/core/ui/sheet/control';
import { MyBusesSheet } from './my-buses-sheet';
import { useSavedItem } from './saved-context';

/** The Stop Board's way to pick buses, with the sheet that it opens. */
export function MyBusesButton({ code }: { code: string }): ReactElement {
  const control = useSheetControl();
  const item = useSavedItem({ kind: 'bus_stop', refId: code });
  return (
    <>
      <Button
        kind="secondary"
        label={strings.saved.myBuses}
        onPress={control.open}
      />
      {item && <MyBusesSheet control={control} item={item} />}
    </>
  );
}
