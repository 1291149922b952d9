import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { corner, palette } from '../../constants/theme';
import { AppText } from '../common/AppText';

// React Native has no table layout, so each column's width is judged from its longest text.
const LETTER_WIDTH = 7.8;
const CELL_PADDING = 5;
const WRAP_FROM = 11;
const LONGEST_UNBROKEN = 24;
const FIGURE = /^[~≈+−–—-]?[\d\s.,/–—-]*(?:\+|%|g|kg|ml|kcal)?$/;

const textOf = ({ content, children }) => (children.length > 0 ? children.map(textOf).join('') : content);
const longest = (texts) => Math.max(0, ...texts.map((text) => text.length));
const wordsOf = (texts) => texts.flatMap((text) => text.split(' '));

function styleColumn(nodes, fontScale) {
  const [title, ...values] = nodes.map(textOf);
  const isFigures = /right/.test(nodes[0].attributes.style) || values.every((value) => FIGURE.test(value));
  const unwrapped = longest(values);
  const letters = Math.max(
    Math.min(longest(wordsOf([title, ...values])), LONGEST_UNBROKEN),
    Math.min(unwrapped, isFigures ? LONGEST_UNBROKEN : WRAP_FROM),
  );
  return {
    width: Math.ceil(letters * LETTER_WIDTH * fontScale) + 2 * CELL_PADDING,
    flexGrow: 1 + Math.max(unwrapped, title.length) - Math.min(letters, Math.max(unwrapped, title.length)),
    textAlign: isFigures ? 'right' : 'left',
  };
}

/** `rows` hold `{node, children}` cells, headings first. Words wrap, figures never do, and the rest scrolls. */
export function Table({ rows }) {
  const { fontScale } = useWindowDimensions();
  const columns = rows[0].map((_, index) =>
    styleColumn(
      rows.map((cells) => cells[index].node),
      fontScale,
    ),
  );
  return (
    <ScrollView
      horizontal
      persistentScrollbar
      role="group"
      aria-label="Table"
      tabIndex={0}
      style={styles.frame}
      contentContainerStyle={styles.fill}
    >
      <View role="table" style={styles.fill}>
        {rows.map((cells, row) => (
          <View key={row} role="row" style={[styles.row, row === 0 ? styles.headings : styles.ruled]}>
            {cells.map(({ children }, column) => (
              <AppText
                key={column}
                role={row === 0 ? 'columnheader' : 'cell'}
                variant={row === 0 ? 'tag' : 'caption'}
                tone={row === 0 ? 'muted' : 'ink'}
                style={[styles.cell, columns[column]]}
              >
                {children}
              </AppText>
            ))}
          </View>
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexGrow: 0,
    borderRadius: corner.control,
    borderWidth: 1,
    borderColor: palette.hairline,
    backgroundColor: palette.card,
  },
  fill: { flexGrow: 1 },
  row: { flexDirection: 'row', paddingHorizontal: CELL_PADDING, paddingVertical: 8 },
  headings: { alignItems: 'flex-end', backgroundColor: palette.inset },
  ruled: { borderTopWidth: 1, borderColor: palette.hairline },
  cell: { paddingHorizontal: CELL_PADDING, fontVariant: ['tabular-nums'] },
});
