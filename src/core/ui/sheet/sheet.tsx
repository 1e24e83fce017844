import { usePortal } from '@gorhom/portal';
import { useIsFocused } from 'expo-router';
import { useEffect, useId, useLayoutEffect, type ReactElement } from 'react';
import { SETTLE_MS } from '../tap-shield';
import { useSystemBack } from '../use-system-back';
import { useCover } from './sheet-host';
import { SheetPanel, type SheetPanelProps } from './sheet-panel';

interface SheetProps extends Omit<SheetPanelProps, 'isHidden'> {
  /** It waits, hidden, while another screen is in view. Others close. */
  waitsForReturn?: boolean;
}

/**
 * A frosted bottom sheet that belongs to the screen that renders it.
 *
 * Its children are built only while it shows. They get live props, but are
 * drawn at the root, so they cannot read their screen's navigation context.
 */
export function Sheet(props: SheetProps): ReactElement | null {
  return props.control.phase === 'closed' ? null : <ShownSheet {...props} />;
}

function ShownSheet({ waitsForReturn, ...panel }: SheetProps): null {
  const { control } = panel;
  const isInView = useIsFocused();
  const cover = useCover();
  const { updatePortal, removePortal } = usePortal();
  const name = useId();

  useEffect(() => (isInView ? cover() : undefined), [isInView, cover]);

  useEffect(() => {
    if (!isInView && !waitsForReturn) control.onClosed();
  }, [isInView, waitsForReturn, control]);

  useEffect(() => {
    if (control.phase !== 'closing') return;
    const timer = setTimeout(control.onClosed, SETTLE_MS);
    return () => clearTimeout(timer);
  }, [control]);

  useSystemBack(() => {
    control.close();
    return true;
  }, isInView);

  // The library's `Portal` draws a moment later, which lets a second tap in. It
  // also keys nothing, so a sheet would inherit the state of one that left.
  useLayoutEffect(() => {
    updatePortal(
      name,
      <SheetPanel key={name} {...panel} isHidden={!isInView} />,
    );
  });
  useLayoutEffect(() => () => removePortal(name), [name, removePortal]);
  return null;
}
