import type { ReactElement } from 'react';
import { Platform, StyleSheet, Switch } from 'react-native';
import { useStore } from 'zustand';
import { useCore } from '@/core/core-context';
import { strings } from '@/core/strings';
import { usePalette } from '@/core/theme/theme';
import { Card } from '@/core/ui/card';
import { Row } from '@/core/ui/row';
import { Text } from '@/core/ui/text';
import { Touchable } from '@/core/ui/touchable';
import { useNearby } from '@/features/nearby/presentation/nearby-context';

/** As on iOS. Android's and a browser's would be teal. */
const WHITE_THUMB = Platform.select({
  android: { thumbColor: 'white' },
  web: { activeThumbColor: 'white' } as object,
});

/** Turns tile requests on or off. */
export function OnlineMapSwitch(): ReactElement {
  const { onlineMap } = useNearby();
  const { notices } = useCore();
  const isOn = useStore(onlineMap.store, ({ value }) => value ?? false);
  const colors = usePalette();
  const text = strings.about;

  async function toggle(): Promise<void> {
    const stored = await onlineMap.update((wasOn) => !wasOn);
    if (!stored.ok)
      notices.show({ topic: 'map', text: text.onlineMapNotStored });
  }

  return (
    <Card>
      <Row>
        <Touchable
          aria-hidden
          tabIndex={-1}
          onPress={toggle}
          style={styles.texts}
        >
          <Text size="headline" bold>
            {text.onlineMap}
          </Text>
        </Touchable>
        <Switch
          aria-label={text.onlineMap}
          value={isOn}
          onValueChange={toggle}
          trackColor={{ true: colors.green, false: colors.secondary }}
          {...WHITE_THUMB}
        />
      </Row>
      <Text size="caption" color="secondary">
        {text.onlineMapDetail}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1, justifyContent: 'center' },
});
