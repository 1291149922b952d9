import { CatalogList } from '../components/catalog/CatalogList';

const empty = {
  icon: 'bookmark',
  title: 'No foods yet',
  hint: 'Save a food you often eat, typed or scanned from its label. Name it in a meal and your numbers are used.',
};

export const Foods = ({ navigation }) => (
  <CatalogList
    kind="foods"
    title="Foods"
    addLabel="Add food"
    empty={empty}
    onOpen={(foodId) => navigation.navigate('FoodEditor', { foodId })}
    onAdd={(name) => navigation.navigate('FoodEditor', name && { name })}
  />
);
