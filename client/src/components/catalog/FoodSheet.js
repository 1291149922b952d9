import { useState } from 'react';
import { AppText } from '../common/AppText';
import { ButtonPair } from '../common/Button';
import { Sheet } from '../common/Sheet';
import { useFoodForm } from './food-form';
import { FoodFields } from './FoodFields';
import { SaveButtons } from './SaveButtons';

const Ungrouped = ({ children }) => children;

/** A new food, made without leaving the screen. `start` prefills it. */
export function FoodSheet({ title, start, onSaved, onClose }) {
  const form = useFoodForm(start, (food) => {
    onSaved?.(food);
    onClose();
  });
  const [isAsking, setAsking] = useState(false);
  const close = () => (form.dirty ? setAsking(true) : onClose());
  return (
    <Sheet title={title} onClose={close}>
      <FoodFields form={form} Group={Ungrouped} />
      <SaveButtons form={form} label="Save food" onCancel={close} />
      {/* Asked from inside this sheet, since iOS shows only one of two sibling modals. */}
      {isAsking && (
        <Sheet title="Discard this food?" onClose={() => setAsking(false)}>
          <AppText tone="soft">It has not been saved.</AppText>
          <ButtonPair
            kind="danger"
            label="Discard"
            cancelLabel="Keep editing"
            onPress={onClose}
            onCancel={() => setAsking(false)}
          />
        </Sheet>
      )}
    </Sheet>
  );
}
