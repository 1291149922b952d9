import { Heading } from '../components/common/AppText';
import { Button } from '../components/common/Button';
import { Card } from '../components/common/Card';
import { EmptyState } from '../components/common/EmptyState';
import { MarkdownView } from '../components/common/MarkdownView';
import { Screen } from '../components/common/Screen';
import { WithGuides } from '../components/guides/WithGuides';

export function Guide({ navigation, route }) {
  function renderGuide(guides) {
    const guide = guides.find(({ id }) => id === route.params.guideId);
    return guide ? (
      <Card>
        <Heading variant="title">{guide.title}</Heading>
        <MarkdownView markdown={guide.bodyMd} />
        <Button kind="link" label="All guides" onPress={() => navigation.popTo('Guides')} />
      </Card>
    ) : (
      <EmptyState icon="reader" title="There is no such guide">
        <Button label="See all guides" onPress={() => navigation.popTo('Guides')} />
      </EmptyState>
    );
  }
  return (
    <Screen title="Guide">
      <WithGuides>{renderGuide}</WithGuides>
    </Screen>
  );
}
