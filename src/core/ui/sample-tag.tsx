import FlaskConical from 'lucide-react-native/icons/flask-conical';
import type { ReactElement } from 'react';
import { useCore } from '../core-context';
import { strings } from '../strings';
import { radius, space, themedStyles } from '../theme/theme';
import { Icon } from './icon';
import { useSheetControl } from './sheet/control';
import { Text } from './text';
import { Touchable } from './touchable';

/** Marks a screen whose times or status are made up, and opens their controls. */
export function SampleTag({ detail }: { detail: string }): ReactElement {
  const { SampleControls } = useCore();
  const controls = useSheetControl();
  return (
    <>
      <Touchable
        onPress={controls.open}
        accessibilityHint={strings.sample.hint}
        style={useStyles().tag}
      >
        <Icon glyph={FlaskConical} size={16} color="amber" />
        <Text size="caption" color="amber" bold>
          {strings.sample.label}
        </Text>
        <Text size="caption">{detail}</Text>
      </Touchable>
      {controls.phase !== 'closed' && <SampleControls control={controls} />}
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  tag: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: space.s,
    marginHorizontal: space.side,
    marginBottom: space.s,
    paddingHorizontal: space.m,
    borderRadius: radius.slab,
    backgroundColor: colors.amberTint,
  },
}));
