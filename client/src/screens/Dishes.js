import { CatalogList } from '../components/catalog/CatalogList';

const empty = {
  icon: 'restaurant',
  title: 'No dishes yet',
  hint: 'Build a recipe from your foods once, then log a serving or a weighed bowl of it by name.',
};

export const Dishes = ({ navigation }) => (
  <CatalogList
    kind="dishes"
    title="Dishes"
    addLabel="Add dish"
    empty={empty}
    onOpen={(dishId) => navigation.navigate('DishEditor', { dishId })}
    onAdd={(name) => navigation.navigate('DishEditor', name && { name })}
  />
);
