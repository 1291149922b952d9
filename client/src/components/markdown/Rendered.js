import { createContext, useContext } from 'react';
import { Linking, StyleSheet, Text, View } from 'react-native';
import Markdown, { MarkdownIt } from 'react-native-markdown-display';
import { corner, layout, palette, space, tones, typeface } from '../../constants/theme';
import { AppText, Heading } from '../common/AppText';
import { Table } from './Table';

const parser = MarkdownIt({ html: false, linkify: false });
parser.validateLink = (address) => address.startsWith('https://');

const Tone = createContext('ink');

function Words({ as: Type = AppText, ...props }) {
  return <Type tone={useContext(Tone)} {...props} />;
}

const span = (style) =>
  function renderSpan(node, children) {
    return (
      <Text key={node.key} style={style}>
        {children.length > 0 ? children : node.content}
      </Text>
    );
  };

const block = (style, role) =>
  function renderBlock(node, children) {
    return (
      <View key={node.key} role={role} style={style}>
        {children}
      </View>
    );
  };

const heading = (level, variant) =>
  function renderHeading(node, children) {
    return (
      <Words key={node.key} as={Heading} level={level} variant={variant} style={styles.heading}>
        {children}
      </Words>
    );
  };

const code = (node) => <Words key={node.key}>{node.content.trimEnd()}</Words>;
const passOn = (node, children) => children;

const styles = StyleSheet.create({
  body: { gap: 10 },
  list: { gap: 6 },
  item: { ...layout.grow, gap: 6 },
  marker: { minWidth: 10 },
  heading: { marginTop: space.xs },
  strong: { fontFamily: typeface.heavy },
  em: { fontStyle: 'italic' },
  struck: { textDecorationLine: 'line-through' },
  link: { color: palette.link, textDecorationLine: 'underline' },
  quote: { gap: 6, padding: 12, borderRadius: corner.control, backgroundColor: tones.amber.tint },
  rule: { height: 1, backgroundColor: palette.outline },
});

const rules = {
  body: block(styles.body),
  paragraph: block(),
  blockquote: block(styles.quote),
  hr: block(styles.rule),
  bullet_list: block(styles.list, 'list'),
  ordered_list: block(styles.list, 'list'),
  list_item: (node, children, [list]) => (
    <View key={node.key} role="listitem" style={layout.columns}>
      <Words style={styles.marker}>
        {list.type === 'ordered_list' ? `${(list.attributes.start ?? 1) + node.index}.` : '•'}
      </Words>
      <View style={styles.item}>{children}</View>
    </View>
  ),
  heading1: heading(2, 'heading'),
  heading2: heading(2, 'heading'),
  heading3: heading(3, 'strong'),
  heading4: heading(3, 'strong'),
  heading5: heading(3, 'strong'),
  heading6: heading(3, 'strong'),
  code_block: code,
  fence: code,

  // Headings and cells set their own type.
  textgroup: (node, children, [parent]) =>
    /^(heading|th|td)/.test(parent.type) ? (
      children
    ) : (
      <Words key={node.key} selectable>
        {children}
      </Words>
    ),
  // A figure stays on a line with its unit, and a warning sign with its words.
  text: (node) => node.content.replace(/(\d(?= (?:kcal|g|ml|kg)\b)|⚠\ufe0f) /g, '$1\u00a0'),
  softbreak: () => ' ',
  hardbreak: () => null,
  strong: span(styles.strong),
  em: span(styles.em),
  s: span(styles.struck),
  code_inline: span(styles.strong),
  link: (node, children) => (
    <Text
      key={node.key}
      role="link"
      style={styles.link}
      onPress={() => Linking.openURL(node.attributes.href)}
    >
      {children}
    </Text>
  ),
  blocklink: passOn,
  image: () => null,

  table: (node, sections) => <Table key={node.key} rows={sections.flat()} />,
  thead: passOn,
  tbody: passOn,
  tr: passOn,
  th: (node, children) => ({ node, children }),
  td: (node, children) => ({ node, children }),
};

export default function Rendered({ markdown, tone }) {
  return (
    <Tone value={tone}>
      <Markdown markdownit={parser} rules={rules}>
        {markdown}
      </Markdown>
    </Tone>
  );
}
