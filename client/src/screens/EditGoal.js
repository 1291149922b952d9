import { AppText } from '../components/common/AppText';
import { Card } from '../components/common/Card';
import { BodyFields } from '../components/profile/BodyFields';
import { goalChangesOf, goalFormValues, validateGoalForm } from '../components/profile/goal-form';
import { GoalChoice } from '../components/profile/GoalChoice';
import { ProfileForm } from '../components/profile/ProfileForm';
import { TargetFields } from '../components/profile/TargetFields';
import { useProfile, useSettings } from '../hooks/account';

const goalCard = (
  <Card title="Goal">
    <GoalChoice />
  </Card>
);
const bodyCard = (
  <Card title="About you">
    <BodyFields />
  </Card>
);

export function EditGoal({ route }) {
  const startsWithBody = route.params?.start === 'body';
  const initialValues = goalFormValues(useProfile(), useSettings().units);
  return (
    <ProfileForm
      title="Goal and targets"
      initialValues={initialValues}
      validate={validateGoalForm}
      changesOf={goalChangesOf}
    >
      {startsWithBody ? bodyCard : goalCard}
      <Card title="Targets">
        <TargetFields />
        <AppText variant="caption" tone="soft">
          New targets count from today. Past days keep the ones they had.
        </AppText>
      </Card>
      {startsWithBody ? goalCard : bodyCard}
    </ProfileForm>
  );
}
