import { readdirSync, readFileSync } from 'node:fs';

const FOLDER = new URL('../guides/', import.meta.url);

/** Each file is named "order-id.md", and its first line is its title. */
export const readGuides = () =>
  readdirSync(FOLDER)
    .map((file) => file.match(/^(\d+)-(.+)\.md$/))
    .filter(Boolean)
    .map(([file, order, id]) => {
      const [heading, ...lines] = readFileSync(new URL(file, FOLDER), 'utf8').split('\n');
      return {
        id,
        title: heading.replace('# ', '').trim(),
        bodyMd: lines.join('\n').trim(),
        order: Number(order),
      };
    })
    .sort((a, b) => a.order - b.order);
