import ChevronRight from 'lucide-react-native/icons/chevron-right';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { openLine } from '@/core/links';
import { strings } from '@/core/strings';
import { dotted } from '@/core/strings/format';
import { radius, space, themedStyles } from '@/core/theme/theme';
import { Icon } from '@/core/ui/icon';
import { Text } from '@/core/ui/text';
import { Touchable } from '@/core/ui/touchable';
import type { RailLine } from '../../domain/network';

/** Warns of a disruption in one row, so that the times stay in sight. */
export function DisruptedLineLink({ line }: { line: RailLine }): ReactElement {
  const styles = useStyles();
  return (
    <Touchable onPress={() => openLine(line.code)} style={styles.link}>
      <Icon glyph={TriangleAlert} size={18} color="red" />
      <Text bold color="red" style={styles.text}>
        {dotted(line.name, strings.rail.alerts.status.disrupted)}
      </Text>
      <Icon glyph={ChevronRight} size={18} color="red" />
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    paddingHorizontal: space.m,
    borderRadius: radius.slab,
    backgroundColor: colors.redTint,
  },
  text: { flex: 1 },
}));
