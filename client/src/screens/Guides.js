import { Card } from '../components/common/Card';
import { ListRow } from '../components/common/ListRow';
import { Screen } from '../components/common/Screen';
import { WithGuides } from '../components/guides/WithGuides';

export function Guides({ navigation }) {
  return (
    <Screen title="Guides">
      <WithGuides>
        {(guides) => (
          <Card>
            {guides.map(({ id, title }) => (
              <ListRow
                key={id}
                icon="reader"
                title={title}
                onPress={() => navigation.navigate('Guide', { guideId: id })}
              />
            ))}
          </Card>
        )}
      </WithGuides>
    </Screen>
  );
}
