const WIDTH_PER_CHARACTER = 0.53;

export const textWidth = (text, size) =>
  size * (text.length * WIDTH_PER_CHARACTER + 0.47 * (text.match(/[\u3000-\u9fff]/g)?.length ?? 0));

/** A label being set in type, top to bottom: `texts` on their baselines, and `rules`. */
export function createSheet(width, leading = 1.35) {
  const sheet = {
    width,
    height: 10,
    texts: [],
    rules: [],
    /** Each cell is `[text, x, anchor]`, where the anchor is 'start', 'middle' or 'end'. */
    row(cells, { size = 20, bold = false } = {}) {
      const y = sheet.height + size * (leading / 2 + 0.35);
      for (const [text, x, anchor = 'start'] of cells)
        if (text) sheet.texts.push({ text, x, y, anchor, size, bold });
      sheet.height += size * leading;
    },
    line: (text, style) => sheet.row([[text, 14]], style),
    paragraph(text, size = 20) {
      const perLine = Math.floor((width - 28) / (size * WIDTH_PER_CHARACTER));
      for (const line of text.match(new RegExp(`\\S.{0,${perLine - 1}}(?= |$)`, 'g')))
        sheet.line(line, { size });
    },
    rule(thickness = 1) {
      sheet.rules.push({ y: sheet.height, thickness });
      sheet.height += thickness;
    },
  };
  return sheet;
}
