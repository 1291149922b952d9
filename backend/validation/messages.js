const spaced = (key) => key.replace(/([a-z])([A-Z])/g, '$1 $2').replace(/ G$/, '');

/** A schema's complaint with its place in words: "Item 2, kcal: Enter 0 to 5,000 kcal". */
export function describeIssue({ path, message }) {
  const place = path
    .map((key) => (/^\d+$/.test(key) ? `#${Number(key) + 1}` : spaced(key).toLowerCase()))
    .join(', ')
    .replace(/s?, #/g, ' ');
  return place ? `${place[0].toUpperCase()}${place.slice(1)}: ${message}` : message;
}
