import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { openStop } from '@/core/links';
import { strings } from '@/core/strings';
import { spoken } from '@/core/strings/format';
import { TOUCH_TARGET, themedStyles } from '@/core/theme/theme';
import { Row } from '@/core/ui/row';
import { Text } from '@/core/ui/text';
import { Touchable } from '@/core/ui/touchable';
import { useStopListAbsence } from '../directory-status';
import { useRouteGuide } from '../routes-context';
import { useRoutesAbsence } from '../use-routes-absence';

/** Larger text would need a third line, and push the rows down when it came. */
const MAX_SCALE = 1.3;

/**
 * Which side of the road this is, and a link to the other. It is as tall empty
 * as filled, so that the rows stay put when the routes load.
 */
export function SideLine({ code }: { code: string }): ReactElement {
  const guide = useRouteGuide();
  const missingRoutes = useRoutesAbsence();
  const missingNames = useStopListAbsence()?.title;
  const towards = guide?.towards(code);
  const side =
    missingRoutes ??
    (towards
      ? strings.routes.towardsTitle(towards)
      : strings.bus.serviceCount(guide?.servicesAt(code).length ?? 0));
  const across = guide?.acrossTheRoad(code);

  return (
    <Row style={useStyles().line}>
      <Text
        size="caption"
        color={missingNames ? 'amber' : 'secondary'}
        maxFontSizeMultiplier={MAX_SCALE}
        style={styles.text}
      >
        {missingNames ? strings.bus.namesMissing(missingNames) : side}
      </Text>
      {across && (
        <Touchable
          testID="across-the-road"
          role="link"
          aria-label={spoken(strings.routes.acrossTheRoad, across.description)}
          onPress={() => openStop(across.code)}
          style={styles.link}
        >
          <Text size="caption" color="blue" maxFontSizeMultiplier={MAX_SCALE}>
            {`${strings.routes.acrossTheRoad} ›`}
          </Text>
        </Touchable>
      )}
    </Row>
  );
}

const useStyles = themedStyles((_, textScale) => ({
  line: {
    minHeight: Math.max(TOUCH_TARGET, 36 * Math.min(textScale, MAX_SCALE)),
    paddingHorizontal: 2,
  },
}));

const styles = StyleSheet.create({
  text: { flex: 1 },
  link: { justifyContent: 'center' },
});
