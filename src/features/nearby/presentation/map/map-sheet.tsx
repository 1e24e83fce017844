import { useEffect, type ReactElement } from 'react';
import { strings } from '@/core/strings';
import type { SheetControl } from '@/core/ui/sheet/control';
import { Sheet } from '@/core/ui/sheet/sheet';
import { FullMap } from './full-map';
import type { Surroundings } from './use-map-content';

interface MapSheetProps {
  control: SheetControl;
  /** `null` once the app may no longer know where the user is. */
  around: Surroundings | null;
  /** The position may be wrong, and the sheet covers the warning. */
  isOutdated: boolean;
}

/** The map at full height. It waits for the user to come back from a board. */
export function MapSheet({
  control,
  around,
  isOutdated,
}: MapSheetProps): ReactElement {
  const { map, outdated } = strings.nearby;
  const isEmpty = around === null;

  useEffect(() => {
    if (isEmpty) control.close();
  }, [isEmpty, control]);

  return (
    <Sheet
      control={control}
      waitsForReturn
      title={map.title}
      subtitle={
        isOutdated ? outdated.title : map.subtitle(around?.stops.length ?? 0)
      }
      layout="canvas"
    >
      {around && <FullMap around={around} />}
    </Sheet>
  );
}
