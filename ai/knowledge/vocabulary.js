const words = (text) => text.trim().split(/\s+/);

export const foodKinds = words(`
  milk yogurt cheese cream egg meat poultry cured-meat fish shellfish meat-substitute legume nut seed
  fruit dried-fruit vegetable potato herb spice pickle grain flour pasta cereal porridge bread pancake
  pastry cake cookie cracker savoury-snack bar candy dessert ice-cream sweetener spread oil sauce dressing dip
  soup salad sandwich burger pizza wrap curry stew rice-dish noodle-dish dumpling dish
  water juice soft-drink coffee tea shake beer wine spirit cocktail supplement baby-food
`);

/** From the strictest to the loosest, so a recipe takes the last that any ingredient has. */
export const diets = ['vegan', 'vegetarian', 'pescatarian', 'meat'];

export const foodTags = ['pork', 'beef', 'alcohol', 'caffeine', 'raw', 'dry', 'brand'];
