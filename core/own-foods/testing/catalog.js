let lastId = 0;
export const newId = () => `00000000-0000-4000-8000-${String((lastId += 1)).padStart(12, '0')}`;

const updatedAt = '2026-01-05T08:00:00.000Z';

export const food = (name, servingQty, servingUnit, kcal, more) => ({
  id: newId(),
  name,
  servingQty,
  servingUnit,
  kcal,
  proteinG: null,
  carbG: null,
  fatG: null,
  updatedAt,
  ...more,
});

/** `parts` are `[food, qty]`. */
export const dish = (name, parts, more) => ({
  id: newId(),
  name,
  components: parts.map(([{ id }, qty]) => ({ foodId: id, qty })),
  servings: 1,
  updatedAt,
  ...more,
});

const byId = (records) => new Map(records.map((record) => [record.id, record]));

export const catalogOf = (foods, dishes = []) => ({ foods: byId(foods), dishes: byId(dishes) });
