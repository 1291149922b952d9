export const allergenLabels = {
  peanut: 'Peanut',
  'tree-nut': 'Tree nuts',
  milk: 'Milk',
  egg: 'Egg',
  gluten: 'Gluten',
  soy: 'Soy',
  fish: 'Fish',
  crustacean: 'Crustaceans',
  mollusc: 'Molluscs',
  sesame: 'Sesame',
  mustard: 'Mustard',
  celery: 'Celery',
  sulphite: 'Sulphites',
  lupin: 'Lupin',
};

export const allergenIds = Object.keys(allergenLabels);

/** Which of the user's `allergies` a food holds, judged by its name and any known allergen ids: `[{allergy, certain}]`. */
export function findAllergies({ name, allergens }, allergies) {
  return allergies.flatMap((allergy) => {
    const id = allergenIds.find((each) => allergenLabels[each].toLowerCase() === allergy.toLowerCase());
    const certain = name.toLowerCase().includes(allergy.toLowerCase()) || Boolean(allergens?.includes(id));
    return certain || allergens?.includes(`${id}?`) ? [{ allergy, certain }] : [];
  });
}
