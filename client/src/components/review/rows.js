import { fields } from '../../../../core/fields.js';
import { createItem, withAmount, withNutrient } from '../../../../core/items.js';
import { limits } from '../../../../core/limits.js';
import { readNumber } from '../../../../core/numbers.js';
import { mapNutrients, nutrientKeys } from '../../../../core/nutrients.js';
import { basisSchema, mealItemSchema } from '../../../../core/records.js';
import { adoptItem } from '../../store/estimates';
import { errorsOf, numberText } from '../../utils/forms';

// A row is an item in review: the `item` as last valid, and the `texts` of its fields as typed.

const nutrientTexts = (item) => mapNutrients((key) => numberText(item[key]));

export const rowOf = (item, index) => ({
  id: item.id ?? `item-${index}`,
  item,
  texts: { name: item.name, qty: numberText(item.qty, 4), unit: item.unit, ...nutrientTexts(item) },
});

export const blankItem = (name = '') =>
  adoptItem(
    createItem({
      name: name.slice(0, limits.name),
      phrase: name || null,
      qty: 1,
      unit: 'serving',
      source: 'manual',
    }),
  );

export function typeInto(row, key, text) {
  const edited = { ...row, edited: true, texts: { ...row.texts, [key]: text } };
  const { qty, unit } = edited.texts;
  if (nutrientKeys.includes(key)) {
    return Number.isNaN(readNumber(text))
      ? edited
      : { ...edited, item: withNutrient(row.item, key, readNumber(text)) };
  }
  if (key === 'name' || !fields.qty.safeParse(readNumber(qty)).success) return edited;
  const item = withAmount(row.item, readNumber(qty), unit.trim() || row.item.unit);
  return { ...edited, item, texts: { ...edited.texts, ...nutrientTexts(item) } };
}

export function itemOf({ id, item, texts }) {
  const name = texts.name.trim();
  const isRenamed = name !== item.name;
  return {
    ...item,
    id,
    name,
    unit: texts.unit.trim(),
    qty: readNumber(texts.qty),
    ...mapNutrients((key) => readNumber(texts[key])),
    basis: basisSchema.safeParse(item.basis).data,
    phrase: item.phrase ?? (item.source === 'manual' && isRenamed && !item.name ? name : null),
  };
}

export const errorsOfRow = (row) => (row.removed ? {} : errorsOf(mealItemSchema, itemOf(row)));
export const isValidRow = (row) => Object.keys(errorsOfRow(row)).length === 0;
export const keptRows = (rows) => rows.filter((row) => !row.removed);
