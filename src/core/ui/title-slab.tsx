import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { radius, space, themedStyles } from '../theme/theme';
import { BackButton } from './back-button';
import { Row } from './row';
import { Text } from './text';

interface TitleSlabProps {
  title: string;
  subtitle?: string;
  hasBack?: boolean;

  children?: ReactNode;
}

/** The tinted heading of a screen or sheet. Children sit at its right end. */
export function TitleSlab({
  title,
  subtitle,
  hasBack,

  children,
}: TitleSlabProps): ReactElement {
  const styles = useStyles();
  return (
    <Row gap={space.xs} style={styles.slab}>
      {hasBack && <BackButton />}
      <View style={styles.titles}>
        <Text
          role="heading"
          size={subtitle ? 'headline' : 'title'}
          bold
          maxFontSizeMultiplier={1.4}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text size="caption" color="secondary" maxFontSizeMultiplier={1.4}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {children}
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  slab: {
    minHeight: 52,
    marginHorizontal: space.side,
    marginVertical: 6,
    padding: space.xs,
    borderRadius: radius.slab,
    backgroundColor: colors.slab,
  },
  titles: { flex: 1, paddingHorizontal: space.s },
}));
