import {
  Children,
  Fragment,
  isValidElement,
  type PropsWithChildren,
} from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createThemedStyles } from '../../theme/ThemeProvider';
import { RADII, SPACE } from '../../theme/tokens';
import { AppText } from './AppText';

interface CardProps extends PropsWithChildren {
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Card({ style, ...viewProps }: CardProps) {
  return <View style={[useStyles().card, style]} {...viewProps} />;
}

export function Divider() {
  return <View style={useStyles().divider} />;
}

export function SectionTitle({ children }: { children: string }) {
  return (
    <AppText
      role="heading"
      variant="caption"
      weight="SemiBold"
      tone="secondary"
      style={useStyles().caption}
    >
      {children}
    </AppText>
  );
}

interface CardGroupProps extends CardProps {
  title?: string;
  footnote?: string;
}

/** A card with a divider between each of its children. */
export function CardGroup({
  title,
  footnote,
  style,
  testID,
  children,
}: CardGroupProps) {
  const styles = useStyles();
  return (
    <View style={[styles.group, style]} testID={testID}>
      {title !== undefined && <SectionTitle>{title}</SectionTitle>}
      <Card>
        {Children.toArray(children)
          .filter(isValidElement)
          .map((child, index) => (
            <Fragment key={child.key}>
              {index > 0 && <Divider />}
              {child}
            </Fragment>
          ))}
      </Card>
      {footnote !== undefined && (
        <AppText variant="caption" tone="secondary" style={styles.caption}>
          {footnote}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  group: { gap: SPACE.sm },
  caption: { paddingHorizontal: SPACE.sm },
  card: {
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: RADII.card,
    overflow: 'hidden',
  },
  divider: { height: 1, backgroundColor: colors.border },
}));
