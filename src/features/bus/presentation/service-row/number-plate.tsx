import type { ReactElement } from 'react';
import type { TextStyle } from 'react-native';
import { strings } from '@/core/strings';
import { themedStyles } from '@/core/theme/theme';
import { Text } from '@/core/ui/text';
import type { ServiceRow } from '../../domain/service-rows';

interface NumberPlateProps {
  row: ServiceRow;
  /** No live bus is coming. */
  isQuiet: boolean;
  style: TextStyle;
}

/** A service's number on a solid plate, so that it never looks like a time. */
export function NumberPlate({
  row: { serviceNo, isPicked },
  isQuiet,
  style,
}: NumberPlateProps): ReactElement {
  const styles = useStyles();
  const fill = isPicked ? styles.picked : styles.usual;
  return (
    <Text
      bold
      color={isQuiet ? 'text' : 'onAccent'}
      style={[styles.plate, isQuiet ? styles.quiet : fill, style]}
    >
      {isPicked ? strings.bus.picked(serviceNo) : serviceNo}
    </Text>
  );
}

const useStyles = themedStyles((colors) => ({
  plate: { flexShrink: 0, textAlign: 'center', overflow: 'hidden' },
  usual: { backgroundColor: colors.text },
  picked: { backgroundColor: colors.amber },
  quiet: { backgroundColor: colors.tint },
}));
