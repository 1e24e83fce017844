import { useState, type ReactElement } from 'react';
import { useSheetControl } from '@/core/ui/sheet/control';
import type { SavedItem } from '../../domain/saved-item';
import type { OpenSheet } from '../use-item-actions';
import { ItemMenuSheet } from './item-menu-sheet';
import { SetUpSheet } from './set-up-sheet';

interface CardSheets {
  /** For the screen to render, since a card can be recycled while one is open. */
  sheets: ReactElement | null;
  openSheet: OpenSheet;
}

/** The sheets that the cards open: a menu, and the label and buses. */
export function useCardSheets(): CardSheets {
  const menu = useSheetControl();
  const setUp = useSheetControl();
  const { open: openMenu } = menu;
  const { open: openSetUp } = setUp;
  const [subject, setSubject] = useState<{
    item: SavedItem;
    startsAtLabel: boolean;
  }>();

  const openSheet: OpenSheet = (sheet, item) => {
    setSubject({ item, startsAtLabel: sheet === 'rename' });
    if (sheet === 'menu') openMenu();
    else openSetUp();
  };

  if (!subject) return { sheets: null, openSheet };
  const { item, startsAtLabel } = subject;
  const sheets = (
    <>
      {menu.phase !== 'closed' && (
        <ItemMenuSheet control={menu} item={item} openSheet={openSheet} />
      )}
      {setUp.phase !== 'closed' && (
        <SetUpSheet
          key={item.id}
          control={setUp}
          place={item}
          startsAtLabel={startsAtLabel}
        />
      )}
    </>
  );
  return { sheets, openSheet };
}
