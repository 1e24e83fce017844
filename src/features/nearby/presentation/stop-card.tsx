import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { openStop } from '@/core/links';
import { strings } from '@/core/strings';
import { dotted } from '@/core/strings/format';
import { space } from '@/core/theme/theme';
import { Card } from '@/core/ui/card';
import { Icon } from '@/core/ui/icon';
import { PlaceHeading } from '@/core/ui/place-heading';
import { Row } from '@/core/ui/row';
import { Text } from '@/core/ui/text';
import { Touchable } from '@/core/ui/touchable';
import { ArrivalChips } from '@/features/bus/presentation/arrival-chips';
import type { NearbyStop } from '../domain/nearest-stops';

export const StopCard = memo(function StopCard({ stop, metres }: NearbyStop) {
  return (
    <Touchable
      testID={`stop-card-${stop.code}`}
      onPress={() => openStop(stop.code)}
      style={styles.spaced}
    >
      <Card>
        <PlaceHeading
          mode="bus"
          name={stop.description}
          detail={dotted(stop.code, stop.roadName)}
        >
          <Row gap={2}>
            <Text size="caption" color="secondary" maxFontSizeMultiplier={1.4}>
              {strings.nearby.metres(metres)}
            </Text>
            <Icon glyph={ChevronRight} size={18} color="secondary" />
          </Row>
        </PlaceHeading>
        <ArrivalChips code={stop.code} />
      </Card>
    </Touchable>
  );
});

const styles = StyleSheet.create({ spaced: { marginBottom: space.s } });
