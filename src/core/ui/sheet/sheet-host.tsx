import { PortalProvider } from '@gorhom/portal';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { createServiceContext } from '../../service-context';

/** Tells the host that a sheet covers the screens, until the result is called. */
type Cover = () => () => void;

export const [CoverContext, useCover] = createServiceContext<Cover>('Sheets');

interface SheetHostProps {
  /** The screens, which are told whether a sheet covers them. */
  children(isCovered: boolean): ReactNode;
}

/** Draws the screens' sheets above the tab bar and the notices. */
export function SheetHost({ children }: SheetHostProps): ReactElement {
  const [sheetCount, setSheetCount] = useState(0);
  const isCovered = sheetCount > 0;
  const cover: Cover = () => {
    setSheetCount((count) => count + 1);
    return () => setSheetCount((count) => count - 1);
  };

  return (
    <CoverContext value={cover}>
      <PortalProvider>
        <View aria-hidden={isCovered} collapsable={false} style={styles.fill}>
          {children(isCovered)}
        </View>
      </PortalProvider>
    </CoverContext>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
