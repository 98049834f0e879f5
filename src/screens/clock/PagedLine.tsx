import { StyleSheet } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { FitToWidth } from '../../components/ui/FitToWidth';
import type { TickerLineProps } from './ScrollingLine';
import { splitIntoPages } from './splitIntoPages';
import { useClockLayout } from './useClockLayout';
import { usePageIndex } from './usePageIndex';

const CHARACTER_WIDTH_EM = 0.56;

/** The ticker under reduced motion: one still line at a time. */
export function PagedLine({ texts, fontSize }: TickerLineProps) {
  const { topBar } = useClockLayout();
  const pages = texts.flatMap(text =>
    splitIntoPages(text, topBar.width / (CHARACTER_WIDTH_EM * fontSize)),
  );
  const pageIndex = usePageIndex(pages.length);
  return (
    <FitToWidth align="start" style={styles.line}>
      <AppText size={fontSize} weight="Medium" isUserText>
        {pages[pageIndex]}
      </AppText>
    </FitToWidth>
  );
}

const styles = StyleSheet.create({
  line: { flex: 1, justifyContent: 'center' },
});
