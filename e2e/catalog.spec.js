import { randomUUID } from 'node:crypto';
import {
  button,
  describeMeal,
  field,
  recordMeal,
  reviewItems,
  ring,
  saveReview,
  shown,
} from './support/actions.js';
import {
  backToHome,
  expectFields,
  fillIn,
  openCatalog,
  syncedRecords,
  watchRequests,
} from './support/catalog.js';
import { expect, expectAccessible, test } from './support/fixtures.js';
import { aFood } from './support/records.js';

const per100g = (name, kcal, proteinG, carbG, fatG) =>
  aFood({ name, servingQty: 100, kcal, proteinG, carbG, fatG });
const total = (page) => page.getByTestId('review-total');
const totals = (page) => page.getByTestId('dish-totals');

function chiliCatalog() {
  const [beef, beans] = [per100g('Beef mince', 250, 18, 0, 20), per100g('Kidney beans', 110, 8, 18, 1)];
  const components = [beef, beans].map(({ id }) => ({ foodId: id, qty: 500 }));
  const chili = { id: randomUUID(), name: 'Beef chili', components, servings: 4, updatedAt: beef.updatedAt };
  return { foods: [beef, beans], dishes: [chili] };
}

test('acceptance 3: a saved food is used, with no AI estimate', async ({ page, openApp }) => {
  await openApp();
  await openCatalog(page, 'Foods');
  await expect(shown(page, 'No foods yet')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Add food').click();
  await fillIn(page, { Name: 'Greek yogurt', 'Serving size': '150', Calories: '140' });
  await expectAccessible(page);
  await button(page, 'Save food').click();
  await expect(button(page, /^Greek yogurt/)).toContainText('140 kcal per 150 g');
  await backToHome(page);

  const estimates = watchRequests(page, '/ai/parse-meal');
  await describeMeal(page, 'greek yogurt');
  await expect(reviewItems(page)).toContainText(['Catalog']);
  await expect(total(page)).toContainText('140 kcal');
  await saveReview(page);
  expect(estimates).toEqual([]);
});

test('R5, R11: the editor reads commas, keeps blanks unknown and explains mistakes', async ({
  page,
  openApp,
}) => {
  const account = await openApp();
  await openCatalog(page, 'Foods');
  await button(page, 'Add food').click();
  await fillIn(page, { 'Serving size': '0', Calories: 'lots' });
  await button(page, 'Save food').click();
  for (const error of ['Enter a name', 'Enter more than 0', 'Enter a number'])
    await expect(shown(page, error)).toBeVisible();

  await fillIn(page, {
    Name: 'Oat bar',
    'Serving size': '40',
    Calories: '510',
    Protein: '0',
    Carbs: '25',
    Fat: '2,5',
  });
  await expect(shown(page, /about 123 kcal, not 510. Could that figure be in kJ/)).toBeVisible();
  await button(page, 'Save food').click();
  await expect(button(page, 'Save anyway')).toBeVisible();
  await button(page, 'Keep editing').click();
  await button(page, 'Cancel').click();
  await button(page, 'Keep editing').click();
  await fillIn(page, { Calories: '122', Carbs: '' });
  await button(page, 'Save food').click();
  await expect
    .poll(() => syncedRecords(account, 'foods'))
    .toMatchObject([{ name: 'Oat bar', kcal: 122, proteinG: 0, carbG: null, fatG: 2.5 }]);
});

test('search forgives accents and typos, and a miss begins a new food', async ({ page, openApp }) => {
  await openApp({ foods: [aFood(), aFood({ name: 'Crème fraîche' })] });
  await openCatalog(page, 'Foods');
  await expect(button(page, /^Greek yogurt/)).toBeVisible();
  await expectAccessible(page);
  await field(page, 'Search foods').fill('CREME friache');
  await expect(button(page, /^Greek yogurt/)).toBeHidden();
  await expect(button(page, /^Crème fraîche/)).toBeVisible();
  await field(page, 'Search foods').fill('Tofu');
  await expect(shown(page, 'No match')).toBeVisible();
  await button(page, 'Add food').click();
  await expectFields(page, { Name: 'Tofu' });
});

test('R14: a dish is built offline, with a food made on the way, and logged by the bowl', async ({
  page,
  context,
  openApp,
}) => {
  const account = await openApp({ foods: [per100g('Beef mince', 250, 18, 0, 20)] });
  await context.setOffline(true);
  await openCatalog(page, 'Dishes');
  await button(page, 'Add dish').click();
  await field(page, 'Name').fill('Chili');
  await button(page, 'Save dish').click();
  await expect(shown(page, 'Add at least one food.')).toBeVisible();
  await button(page, 'Add a food').click();
  await button(page, /^Beef mince/).click();
  await field(page, 'Amount of Beef mince').fill('500');
  await button(page, 'Add a food').click();
  await field(page, 'Search foods').fill('Beans');
  await button(page, 'Create “Beans”').click();
  await field(page, 'Calories').fill('110');
  await expectAccessible(page);
  await button(page, 'Save food').click();
  await fillIn(page, { 'Amount of Beans': '500', Servings: '4', 'Cooked weight': '1200' });
  await expect(totals(page)).toContainText(/450 kcal a serving.*Whole dish 1,800 kcal · 150 kcal per 100 g/);
  await expectAccessible(page);
  await button(page, 'Save dish').click();
  await expect(button(page, /^Chili/)).toContainText('450 kcal per serving');
  await backToHome(page);

  await describeMeal(page, '200 g of my chili');
  await expect(total(page)).toContainText('300 kcal');
  await context.setOffline(false);
  await expect.poll(() => syncedRecords(account, 'dishes')).toMatchObject([{ name: 'Chili', servings: 4 }]);
});

test('R12: changing or deleting a food never shrinks a dish or rewrites a meal', async ({
  page,
  openApp,
}) => {
  await openApp(chiliCatalog());
  await recordMeal(page, 'beef chili');
  await openCatalog(page, 'Foods');
  await button(page, /^Kidney beans/).click();
  await field(page, 'Calories').fill('270');
  await button(page, 'Save food').click();
  await button(page, 'Save anyway').click();
  await button(page, /^Beef mince/).click();
  await button(page, 'Delete food').click();
  await expect(shown(page, /It is used in “Beef chili”/)).toBeVisible();
  await button(page, 'Delete').click();
  await expect(button(page, /^Kidney beans/)).toBeVisible();
  await expect(button(page, /^Beef mince/)).toBeHidden();

  await button(page, 'Back').click();
  await button(page, /^Dishes/).click();
  await button(page, /^Beef chili/).click();
  await expect(shown(page, /Deleted from Foods/)).toBeVisible();
  await button(page, 'Save dish').click();
  await expect(button(page, /^Beef chili/)).toContainText('650 kcal per serving');
  await backToHome(page);
  await expect(ring(page)).toHaveAccessibleName(/\b450\b/);
});

test('a long list scrolls, narrows and survives a deletion', async ({ page, openApp }) => {
  await openApp({ foods: Array.from({ length: 300 }, (_, index) => aFood({ name: `Bar ${100 + index}` })) });
  await openCatalog(page, 'Foods');
  await button(page, /^Bar 100/).hover();
  await expect(async () => {
    await page.mouse.wheel(0, 50_000);
    await expect(button(page, /^Bar 399/)).toBeInViewport({ timeout: 1000 });
  }).toPass();
  await button(page, /^Bar 399/).click();
  await button(page, 'Delete food').click();
  // A browser may not keep the scroll position of a list that was hidden.
  await expect(button(page, /^Bar \d+/).first()).toBeVisible();
  await expect(button(page, /^Bar 399/)).toBeHidden();
  await field(page, 'Search foods').pressSequentially('bar 25');
  await expect(button(page, /^Bar 250/)).toBeInViewport();
});

test('a deleted dish comes back with Undo', async ({ page, openApp }) => {
  await openApp(chiliCatalog());
  await openCatalog(page, 'Dishes');
  await button(page, /^Beef chili/).click();
  await button(page, 'Delete dish').click();
  await expect(shown(page, 'No dishes yet')).toBeVisible();
  await button(page, 'Undo').click();
  await expect(button(page, /^Beef chili/)).toContainText('450 kcal per serving');
});

test('R10: another unit shows the assumed weight, and the AI gets only the rest', async ({
  page,
  openApp,
}) => {
  await openApp({ foods: [per100g('Milk', 60, 3.3, 4.7, 3.2)] });
  await describeMeal(page, '200 ml milk and a banana');
  await expect(reviewItems(page)).toContainText([/200 ml taken as 206 g/, /AI estimate/]);
  await field(page, 'Amount of Milk').fill('200');
  await expectFields(page, { 'Calories in Milk': '120' });
});

test('a tie offers the choice', async ({ page, openApp }) => {
  await openApp({ foods: [aFood(), aFood({ brand: 'Fage', kcal: 80 })] });
  await describeMeal(page, '2 greek yogurts');
  await expect(total(page)).toContainText('280 kcal');
  await button(page, 'Switch to Greek yogurt (Fage)').click();
  await expect(total(page)).toContainText('160 kcal');
});

test('review saves an item as a food, adds from the catalog, and saves the meal as a dish', async ({
  page,
  openApp,
}) => {
  const account = await openApp({ foods: [aFood()] });
  await describeMeal(page, '40 g granola and 10 g honey');
  await button(page, /^Options for granola/i).click();
  await button(page, 'Save as a food').click();
  await expectFields(page, { 'Serving size': '40' });
  await button(page, 'Save food').click();
  await button(page, 'Add item').click();
  await field(page, 'Search foods and dishes').fill('yog');
  await expectAccessible(page);
  await button(page, /^Greek yogurt/).click();
  await expect(reviewItems(page)).toHaveCount(3);
  const mealTotal = await total(page).textContent();

  await button(page, 'Save meal as a dish').click();
  await expect(shown(page, /^Adds 1 food to your catalog: honey/i)).toBeVisible();
  await field(page, 'Dish name').fill('Morning bowl');
  await button(page, 'Save dish').click();
  await saveReview(page);
  await describeMeal(page, 'morning bowl');
  await expect(reviewItems(page)).toContainText(['Catalog dish']);
  await expect(total(page)).toHaveText(mealTotal);
  await expect.poll(() => syncedRecords(account, 'foods')).toHaveLength(3);
});

test('imperial amounts are shown in ounces and stored without drift', async ({ page, openApp }) => {
  const food = aFood();
  const account = await openApp({
    foods: [food],
    settings: { units: 'imperial', updatedAt: food.updatedAt },
  });
  await openCatalog(page, 'Foods');
  await button(page, /^Greek yogurt.*per 5.3 oz \(150 g\)/).click();
  await expectFields(page, { 'Serving size': '5.3' });
  await page.getByRole('radio', { name: 'g', exact: true }).click();
  await expectFields(page, { 'Serving size': '150' });
  await page.getByRole('radio', { name: 'oz', exact: true }).click();
  await field(page, 'Calories').fill('141');
  await button(page, 'Save food').click();
  await expect
    .poll(() => syncedRecords(account, 'foods'))
    .toMatchObject([{ kcal: 141, servingQty: 150, servingUnit: 'g' }]);
});

const imperial = (records) => ({ ...records, settings: { units: 'imperial', updatedAt: aFood().updatedAt } });

test('amounts take fractions and units, and say what they cannot take', async ({ page, openApp }) => {
  const account = await openApp(imperial(chiliCatalog()));
  await openCatalog(page, 'Dishes');
  await button(page, /^Beef chili/).click();
  await field(page, 'Amount of Beef mince').fill('2 cups');
  await expect(shown(page, /^Enter a weight/)).toBeVisible();
  await fillIn(page, { 'Amount of Beef mince': '1/2 lb', 'Cooked weight': '3 lb', Servings: '4 1/2' });
  await expect(shown(page, '8 oz (227 g)')).toBeVisible();
  await button(page, 'Save dish').click();
  await expect
    .poll(() => syncedRecords(account, 'dishes'))
    .toMatchObject([{ servings: 4.5, cookedWeightG: 1360.8, components: [{ qty: 226.8 }, { qty: 500 }] }]);
});

test("a generic name offers the user's food first, and a guessed weight offers servings", async ({
  page,
  openApp,
}) => {
  const foods = [
    per100g('93/7 ground beef', 150, 21, 0, 7),
    aFood({ name: 'Serious Mass', servingQty: 340, kcal: 1250 }),
  ];
  await openApp(imperial({ foods }));
  await describeMeal(page, 'half a pound of ground beef and 2 scoops serious mass');
  await expect(reviewItems(page)).toContainText([/AI estimate/, /The weight is a guess/]);
  await expect(button(page, /^Switch to/).first()).toHaveAccessibleName('Switch to 93/7 ground beef');
  await button(page, 'Switch to 93/7 ground beef').click();
  await button(page, 'Switch to 1 serving (340 g)').click();
  await expect(total(page)).toContainText('1,591 kcal');
});

test('a food that the catalog lacks is estimated inside the dish editor', async ({ page, openApp }) => {
  const account = await openApp();
  await openCatalog(page, 'Dishes');
  await button(page, 'Add dish').click();
  await button(page, 'Add a food').click();
  await field(page, 'Search foods').fill('banana and an apple');
  await button(page, /^Estimate/).click();
  await expect(shown(page, /several foods/)).toBeVisible();
  await field(page, 'Search foods').fill('banana');
  await button(page, 'Estimate “banana”').click();
  await expect(field(page, 'Calories')).toHaveValue(/^\d+$/);
  expect(await syncedRecords(account, 'foods')).toEqual([]);
  await field(page, 'Calories').fill('1050');
  await button(page, 'Save food').click();
  await button(page, 'Save anyway').click();
  await expect(totals(page)).toContainText('1,050 kcal');
});

test("on a narrow screen, an ingredient's amount moves under its name", async ({ page, openApp }) => {
  await openApp(chiliCatalog());
  await openCatalog(page, 'Dishes');
  await button(page, /^Beef chili/).click();
  await page.setViewportSize({ width: 260, height: 600 });
  await expect(async () => {
    const name = await shown(page, 'Kidney beans').boundingBox();
    const amount = await field(page, 'Amount of Kidney beans').boundingBox();
    expect(amount.y).toBeGreaterThanOrEqual(name.y + name.height);
  }).toPass();
});
