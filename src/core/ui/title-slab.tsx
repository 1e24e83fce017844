import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { strings } from '../strings';
import { radius, space, themedStyles } from '../theme/theme';
import { IconButton } from './icon-button';
import { Row } from './row';
import { Text } from './text';

interface TitleSlabProps {
  title: string;
  subtitle?: string;
  onBack?(): void;
  children?: ReactNode;
}

/** The tinted heading of a screen or sheet. Children sit at its right end. */
export function TitleSlab({
  title,
  subtitle,
  onBack,
  children,
}: TitleSlabProps): ReactElement {
  const styles = useStyles();
  return (
    <Row gap={space.xs} style={styles.slab}>
      {onBack && (
        <IconButton glyph={ChevronLeft} label={strings.back} onPress={onBack} />
      )}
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
