import type { ReactElement } from 'react';
import { View } from 'react-native';
import { readableOn } from '@/core/theme/contrast';
import { themedStyles } from '@/core/theme/theme';
import { Text } from '@/core/ui/text';
import { useRail } from './rail-context';

/** A line's or a station's code on the line's colour. */
export function CodeBadge({ code }: { code: string }): ReactElement {
  const styles = useStyles();
  const network = useRail().network();
  const colour =
    (network.line(code) ?? network.lineAt(code))?.colour ?? '#000000';
  const { ground, ink } = readableOn(colour);
  return (
    <View style={[styles.badge, { backgroundColor: ground }]}>
      <Text size="small" bold style={{ color: ink }}>
        {code}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((_, textScale) => ({
  badge: {
    alignItems: 'center',
    minWidth: 40 * textScale,
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: 7,
  },
}));
