import type { ReactElement } from 'react';
import type { TextStyle } from 'react-native';
import { strings } from '@/core/strings';
import { themedStyles } from '@/core/theme/theme';
import { Text } from '@/core/ui/text';
import type { ServiceRow } from '../../domain/service-rows';

const INKS = {
  row: 'text',
  chip: 'onAccent',
  picked: 'onAccent',
  quiet: 'text',
} as const;

interface NumberPlateProps {
  row: ServiceRow;
  /** A row's plate is only tinted, so that the minutes beside it lead. */
  place: 'row' | 'chip';
  /** No live bus is coming. */
  isQuiet: boolean;
  style: TextStyle;
}

/** A service's number on a plate, so that it never looks like a time. */
export function NumberPlate({
  row: { serviceNo, isPicked },
  place,
  isQuiet,
  style,
}: NumberPlateProps): ReactElement {
  const styles = useStyles();
  const liveLook = isPicked ? 'picked' : place;
  const look = isQuiet ? 'quiet' : liveLook;
  return (
    <Text
      bold
      size={place === 'row' ? 'headline' : 'body'}
      color={INKS[look]}
      style={[styles.plate, styles[look], style]}
    >
      {isPicked ? strings.bus.picked(serviceNo) : serviceNo}
    </Text>
  );
}

const useStyles = themedStyles((colors) => ({
  plate: { flexShrink: 0, textAlign: 'center', overflow: 'hidden' },
  row: { backgroundColor: colors.greenTint },
  chip: { backgroundColor: colors.text },
  picked: { backgroundColor: colors.amber },
  quiet: { backgroundColor: colors.tint },
}));
