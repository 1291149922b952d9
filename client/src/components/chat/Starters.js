import { ScrollView, StyleSheet } from 'react-native';
import { layout, space } from '../../constants/theme';
import { useProfile, useRecords } from '../../hooks/account';
import { useChat } from '../../hooks/chat';
import { latestMeals } from '../../store/meal-queries';
import { AppText, Heading } from '../common/AppText';
import { Card } from '../common/Card';
import { ListRow } from '../common/ListRow';

const ideaFor = {
  cut: 'A filling snack under 200 kcal',
  bulk: 'A high-calorie snack',
  balanced: 'A quick dinner idea',
};

const withDiary = [
  { icon: 'pie-chart', tone: 'green', title: 'What do I have left today?' },
  { icon: 'stats-chart', tone: 'blue', title: 'How is my week going?' },
];
const withoutDiary = [
  { icon: 'flag', tone: 'green', title: 'How were my targets worked out?' },
  { icon: 'calendar', tone: 'blue', title: 'Plan my day' },
];

export function Starters() {
  const { ask } = useChat();
  const { goal } = useProfile();
  const hasMeals = useRecords((state) => latestMeals(state, 1).length > 0);
  const starters = [
    ...(hasMeals ? withDiary : withoutDiary),
    { icon: 'restaurant', tone: 'orange', title: 'What should I eat next?' },
    { icon: 'bulb', tone: 'purple', title: ideaFor[goal] },
  ];
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.starters}>
      <Heading>What would you like to know?</Heading>
      <AppText tone="muted">
        I answer from your diary, and suggest food that fits your goal and tastes.
      </AppText>
      <Card role="group" aria-label="Starter questions" style={styles.questions}>
        {starters.map((starter) => (
          <ListRow key={starter.title} {...starter} onPress={() => ask(starter.title)} />
        ))}
      </Card>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  starters: { ...layout.stack, flexGrow: 1, justifyContent: 'center', padding: space.md },
  questions: { marginTop: space.sm, gap: space.sm },
});
