import { render, screen } from '@testing-library/react-native';
import { Image } from 'react-native';
import Rendered from './Rendered';

const looseWords = ({ type, children }) =>
  type === 'Text' ? [] : (children ?? []).flatMap((child) => (child.type ? looseWords(child) : child));

function show(markdown) {
  render(<Rendered markdown={markdown} tone="ink" />);
  // On a phone, a string outside a Text is a crash.
  expect(looseWords(screen.toJSON())).toEqual([]);
}

test('every kind of block keeps its words inside a Text', () => {
  show(
    [
      '## Heading with **weight**',
      '> quoted  \nand broken',
      '3. third\n   - nested `code`',
      '```\nfenced\n```',
      '| Food | kcal |\n|:--|--:|\n| Fish \\| chips | 1,250 |\n| **Tea** | |\n| short row |',
    ].join('\n\n'),
  );
  const texts = [
    'Heading with weight',
    'and broken',
    '3.',
    'nested code',
    'fenced',
    'Fish | chips',
    'short row',
  ];
  for (const text of texts) expect(screen.getByText(text)).toBeOnTheScreen();
  expect(screen.getByText('1,250')).toHaveStyle({ textAlign: 'right' });
});

test('images are left out, and only an https address makes a link', () => {
  show(
    '[![logo](https://a.test/a.png) home](https://a.test) [guide](https://a.test) [call](tel:123) <b>x</b>',
  );
  expect(screen.UNSAFE_queryAllByType(Image)).toHaveLength(0);
  expect(screen.getByRole('link')).toHaveTextContent('guide');
  expect(screen.getByText(/\[call\]\(tel:123\) <b>x<\/b>/)).toBeOnTheScreen();
});
