import type { ReactElement } from 'react';
import { useCore } from '@/core/core-context';
import { strings } from '@/core/strings';
import { Button } from '@/core/ui/button';
import { Sheet } from '@/core/ui/sheet';
import { Text } from '@/core/ui/text';

/** Asks before erasing everything. */
export function EraseSheet({ onErase }: { onErase(): void }): ReactElement {
  const { sheets } = useCore();
  const text = strings.about;
  return (
    <Sheet title={text.eraseQuestion}>
      <Text>{text.eraseDetail}</Text>
      <Button
        kind="danger"
        label={text.eraseConfirm}
        onPress={() => {
          sheets.close();
          onErase();
        }}
      />
      <Button kind="secondary" label={strings.cancel} onPress={sheets.close} />
    </Sheet>
  );
}
