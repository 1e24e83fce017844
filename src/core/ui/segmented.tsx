import type { ReactElement } from 'react';
import { radius, space, themedStyles } from '../theme/theme';
import { Row } from './row';
import { Text } from './text';
import { Touchable } from './touchable';

interface SegmentedProps<T extends string> {
  label: string;
  /** Each choice's label, in the order to show them. */
  options: Record<T, string>;
  value: T;
  onChange(value: NoInfer<T>): void;
}

/** One choice out of a few. The segments wrap when the text is large. */
export function Segmented<T extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedProps<T>): ReactElement {
  const styles = useStyles();
  return (
    <Row wrap gap={0} role="radiogroup" aria-label={label} style={styles.track}>
      {(Object.keys(options) as T[]).map((option) => (
        <Touchable
          key={option}
          role="radio"
          aria-checked={option === value}
          onPress={() => onChange(option)}
          style={[styles.segment, option === value && styles.selected]}
        >
          <Text size="caption" bold={option === value}>
            {options[option]}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  track: {
    padding: 2,
    borderRadius: radius.slab,
    backgroundColor: colors.tint,
  },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.s,
    borderRadius: radius.chip,
  },
  selected: { backgroundColor: colors.page },
}));
