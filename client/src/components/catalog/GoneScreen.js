import { Card } from '../common/Card';
import { EmptyState } from '../common/EmptyState';
import { Screen } from '../common/Screen';

/** For an address of a food or dish that is not in the catalog. */
export const GoneScreen = ({ title }) => (
  <Screen title={title}>
    <Card>
      <EmptyState
        icon="search"
        title="Not in your catalog"
        hint="It may have been deleted. Go back to see what is saved."
      />
    </Card>
  </Screen>
);
