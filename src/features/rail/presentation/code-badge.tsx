import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { readableOn } from '@/core/theme/contrast';
import { radius } from '@/core/theme/theme';
import { CHIP_HEIGHT } from '@/core/ui/chip';
import { Text } from '@/core/ui/text';
import { useRail } from './rail-context';

/** A line's or a station's code on the line's colour. */
export function CodeBadge({ code }: { code: string }): ReactElement {
  const network = useRail().network();
  const colour =
    (network.line(code) ?? network.lineAt(code))?.colour ?? '#000000';
  const { ground, ink } = readableOn(colour);
  return (
    <View style={[styles.badge, { backgroundColor: ground }]}>
      <Text size="caption" bold style={{ color: ink }}>
        {code}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minHeight: CHIP_HEIGHT,
    justifyContent: 'center',
    paddingHorizontal: 9,
    borderRadius: radius.chip,
  },
});
