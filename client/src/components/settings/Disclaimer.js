import { Fragment, useState } from 'react';
import { AppText, Heading } from '../common/AppText';
import { Button } from '../common/Button';
import { ListRow } from '../common/ListRow';
import { Sheet } from '../common/Sheet';

const TITLE = 'Disclaimer and your data';
const sections = {
  'Not a medical device':
    'Nutrition Diary does not diagnose, treat or prevent any condition. Talk to a doctor or dietitian before changing your diet, above all if you are pregnant, under 18, have a medical condition or have had an eating disorder.',
  'Estimates can be wrong':
    "AI estimates, label readings and the agent's answers may be wrong and are only indicative. Never use them to dose insulin or other medicine. Allergy warnings can miss an ingredient, so always check the label or ask.",
  'On this device':
    'A copy of your diary, so that it works offline, your chat history, and a list of the meals written to the health store. They stay after you sign out, and go when you delete your account here.',
  'On the server':
    'Your email address and sign-in details, profile, settings, meals, foods, dishes, saved label photos and subscription status. Meal descriptions, label photos and chat messages are sent there to be answered. The server keeps no chat history.',
  'In your health store':
    'With health export on, the energy, protein, carbs and fat of each meal, with its time and type. The app never reads from the health store. What it wrote stays there if you delete your account.',
  'With others':
    'There are no ads or trackers. Apple or Google is involved only if you sign in with it. Whoever runs your server can connect a language model to it, which then sees what you send to the AI and the diary details needed to answer.',
};

export function Disclaimer() {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <ListRow
        icon="shield-checkmark"
        tone="blue"
        title={TITLE}
        detail="Not a medical device"
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <Sheet title={TITLE} onClose={() => setOpen(false)}>
          {Object.entries(sections).map(([heading, text]) => (
            <Fragment key={heading}>
              <Heading level={3} variant="overline" tone="green">
                {heading}
              </Heading>
              <AppText>{text}</AppText>
            </Fragment>
          ))}
          <Button label="Done" onPress={() => setOpen(false)} />
        </Sheet>
      )}
    </>
  );
}
