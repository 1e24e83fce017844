import { useEffect, useState, type ReactElement } from 'react';
import { AccessibilityInfo, Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { useCore } from '../core-context';
import type { Notice } from '../notices';
import { radius, space, TAB_BAR_HEIGHT } from '../theme/theme';
import { SECOND } from '../time';
import { Button } from './button';
import { Frosted } from './frosted';
import { Row } from './row';
import { TapShield } from './tap-shield';
import { Text } from './text';

const SHOWN_MS = 5 * SECOND;
const SHOWN_UNDER_SCREEN_READER_MS = 20 * SECOND;

/**
 * Draws the notices above the tab bar. While a sheet covers the screen they
 * wait, and get their whole time once it has gone.
 */
export function NoticeHost({
  isCovered,
}: {
  isCovered: boolean;
}): ReactElement {
  const [actionCount, setActionCount] = useState(0);
  const shown = useStore(useCore().notices.store, (state) => state.shown);
  const bottom = useSafeAreaInsets().bottom + TAB_BAR_HEIGHT + space.s;
  return (
    <>
      <View aria-live="polite" style={[styles.host, { bottom }]}>
        {!isCovered &&
          shown.map((notice) => (
            <NoticeCard
              key={notice.topic}
              notice={notice}
              onAction={() => setActionCount(actionCount + 1)}
            />
          ))}
      </View>
      {actionCount > 0 && <TapShield key={actionCount} />}
    </>
  );
}

interface NoticeCardProps {
  notice: Notice;
  onAction(): void;
}

function NoticeCard({ notice, onAction }: NoticeCardProps): ReactElement {
  const { notices } = useCore();

  useEffect(() => {
    const expire = (): void => {
      notices.dismiss(notice.topic);
      notice.onExpire?.();
    };
    let timer = setTimeout(expire, SHOWN_MS);
    let isShown = true;
    // Browsers cannot tell, and always answer yes.
    if (Platform.OS !== 'web') {
      void AccessibilityInfo.isScreenReaderEnabled().then((isEnabled) => {
        if (!isEnabled || !isShown) return;
        clearTimeout(timer);
        timer = setTimeout(expire, SHOWN_UNDER_SCREEN_READER_MS);
      });
    }
    // iOS has no live regions.
    if (Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibility(notice.text);
    }
    return () => {
      isShown = false;
      clearTimeout(timer);
    };
  }, [notice, notices]);

  return (
    <Frosted testID="notice" style={styles.card}>
      <Row style={styles.content}>
        <Text size="headline" style={styles.text}>
          {notice.text}
        </Text>
        {notice.action && (
          <Button
            kind="link"
            label={notice.action.label}
            onPress={() => {
              onAction();
              notice.action?.run();
            }}
          />
        )}
      </Row>
    </Frosted>
  );
}

const styles = StyleSheet.create({
  host: {
    position: 'absolute',
    left: space.side,
    right: space.side,
    gap: space.s,
    pointerEvents: 'box-none',
  },
  card: {
    borderRadius: radius.card,
    boxShadow: '0 4px 18px rgba(0, 0, 0, 0.18)',
  },
  content: { minHeight: 54, padding: space.xs },
  text: { flex: 1, padding: 10 },
});
