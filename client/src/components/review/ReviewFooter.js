import { useEffect, useState } from 'react';
import { Keyboard, View } from 'react-native';
import { formatNumber } from '../../../../core/numbers.js';
import { totalNutrients } from '../../../../core/nutrients.js';
import { mealLooks } from '../../constants/labels';
import { layout } from '../../constants/theme';
import { AllergyLine } from '../common/AllergyLine';
import { AppText } from '../common/AppText';
import { ButtonPair } from '../common/Button';
import { MacroLine } from '../common/MacroLine';
import { Segments } from '../common/Segments';
import { FieldError } from '../common/TextField';
import { itemOf, keptRows } from './rows';

function useKeyboardShown() {
  const [shown, setShown] = useState(false);
  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener('keyboardDidShow', () => setShown(true)),
      Keyboard.addListener('keyboardDidHide', () => setShown(false)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);
  return shown;
}

export const MealTypeChoice = ({ form }) => (
  <Segments
    label="Meal type"
    options={mealLooks}
    value={form.values.type}
    onChange={(type) => form.setPlace({ type })}
  />
);

/** Meal type, total and the two buttons. The type gives up its room to the keyboard. */
export function ReviewFooter({ form, showsType, isPending, onCancel, onKeepDraft }) {
  const keyboardShown = useKeyboardShown();
  const items = keptRows(form.values.rows).map(({ item }) => item);
  const totals = totalNutrients(items);
  return (
    <>
      {showsType && !keyboardShown && <MealTypeChoice form={form} />}
      {items.length > 0 && (
        <View style={[layout.wrap, { justifyContent: 'space-between', rowGap: 0 }]}>
          <AppText variant="heading" testID="review-total">
            {formatNumber(totals.kcal)} kcal
            {(totals.incomplete || isPending) && (
              <AppText variant="tag" tone="amber">
                {'\u2002incomplete'}
              </AppText>
            )}
          </AppText>
          <MacroLine values={totals} />
        </View>
      )}
      <AllergyLine items={keptRows(form.values.rows).map(itemOf)} />
      <FieldError>{form.submitCount > 0 && form.errors.rows}</FieldError>
      <ButtonPair
        onCancel={onCancel}
        label={isPending ? 'Keep as draft' : 'Save'}
        busy={form.isSubmitting}
        onPress={isPending ? onKeepDraft : form.submitForm}
      />
    </>
  );
}
