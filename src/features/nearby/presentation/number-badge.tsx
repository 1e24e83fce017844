import type { ReactElement } from 'react';
import { themedStyles } from '@/core/theme/theme';
import { Text } from '@/core/ui/text';

const SIZE = 20;
const MAX_SCALE = 1.4;

interface NumberBadgeProps {
  number: number;
  isSaved: boolean;
  /** A stop too far away to have a pin gets a quiet badge. */
  hasPin: boolean;
}

/** A card's number, in the colour of its pin. */
export function NumberBadge({
  number,
  isSaved,
  hasPin,
}: NumberBadgeProps): ReactElement {
  const styles = useStyles();
  return (
    <Text
      size="small"
      bold
      color={hasPin ? 'onAccent' : 'secondary'}
      maxFontSizeMultiplier={MAX_SCALE}
      style={[styles.badge, hasPin && (isSaved ? styles.saved : styles.pinned)]}
    >
      {number}
    </Text>
  );
}

const useStyles = themedStyles((colors, textScale) => {
  const scale = Math.min(textScale, MAX_SCALE);
  return {
    badge: {
      flexShrink: 0,
      minWidth: SIZE * scale,
      paddingVertical: 2 * scale,
      borderRadius: (SIZE * scale) / 2,
      overflow: 'hidden',
      textAlign: 'center',
      backgroundColor: colors.tint,
    },
    pinned: { backgroundColor: colors.green },
    saved: { backgroundColor: colors.amber },
  };
});
