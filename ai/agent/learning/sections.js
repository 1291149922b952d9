import { readFileSync } from 'node:fs';

/** The lines of a file under its `[label]` headings, as `{label, text}`. */
export const readSections = (file) =>
  readFileSync(file, 'utf8')
    .split(/^\[/m)
    .slice(1)
    .flatMap((section) => {
      const [heading, ...lines] = section.trim().split('\n');
      return lines.map((text) => ({ label: heading.slice(0, -1), text }));
    });
