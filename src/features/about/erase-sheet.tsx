import type { ReactElement } from 'react';
import { strings } from '@/core/strings';
import { Button } from '@/core/ui/button';
import type { SheetControl } from '@/core/ui/sheet/control';
import { Sheet } from '@/core/ui/sheet/sheet';
import { Text } from '@/core/ui/text';

interface EraseSheetProps {
  control: SheetControl;
  hasOnlineMap: boolean;
  onErase(): void;
}

/** Asks before erasing everything. */
export function EraseSheet({
  control,
  hasOnlineMap,
  onErase,
}: EraseSheetProps): ReactElement {
  const text = strings.about;
  return (
    <Sheet control={control} title={text.eraseQuestion}>
      <Text>{text.eraseDetail(hasOnlineMap)}</Text>
      <Button
        kind="danger"
        label={text.eraseConfirm}
        onPress={() => {
          control.close();
          onErase();
        }}
      />
      <Button kind="secondary" label={strings.cancel} onPress={control.close} />
    </Sheet>
  );
}
