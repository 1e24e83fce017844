import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { openTab } from '@/core/links';
import { strings } from '@/core/strings';
import { space, themedStyles } from '@/core/theme/theme';
import { Button } from '@/core/ui/button';
import { Message } from '@/core/ui/message';

/** Stands in for a screen that threw. It needs none of the app's services. */
export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  function goToSaved(): void {
    openTab('/saved');
    void retry();
  }

  return (
    <View style={useStyles().screen}>
      <Message {...strings.crash}>
        <Button label={strings.retry} onPress={retry} />
        <Button
          kind="secondary"
          label={strings.goToSaved}
          onPress={goToSaved}
        />
      </Message>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  screen: {
    flex: 1,
    justifyContent: 'center',
    padding: space.side,
    backgroundColor: colors.page,
  },
}));
