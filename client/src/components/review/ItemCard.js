import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { findAllergies } from '../../../../core/allergens.js';
import { REMEMBERED } from '../../../../core/items.js';
import { formatAmount } from '../../../../core/measures.js';
import { nutrientInfo } from '../../../../core/nutrients.js';
import { sourceLooks } from '../../constants/labels';
import { layout, palette, space, TOUCH_TARGET, typeface } from '../../constants/theme';
import { useProfile, useSettings } from '../../hooks/account';
import { AppText } from '../common/AppText';
import { Button, IconButton } from '../common/Button';
import { Card } from '../common/Card';
import { Notice } from '../common/Notice';
import { Pill } from '../common/Pill';
import { FieldError, TextField } from '../common/TextField';
import { AmountStepper } from './AmountStepper';
import { ItemChoices } from './ItemChoices';
import { NutrientStrip } from './NutrientStrip';
import { errorsOfRow, rowOf, typeInto } from './rows';

const confidenceLooks = {
  high: { label: 'High confidence', tone: 'green' },
  med: { label: 'Medium confidence', tone: 'soft' },
  low: { label: 'Low confidence', tone: 'orange' },
};
const rememberedLook = { label: 'Remembered', icon: 'time', tone: 'blue' };
const fieldNames = { name: 'Name', qty: 'Amount', unit: 'Unit' };

function Assumptions({ item }) {
  const { units } = useSettings();
  const confidence = item.source === 'ai' && confidenceLooks[item.confidence];
  const converted =
    units === 'imperial' && ['g', 'ml'].includes(item.unit) && formatAmount(item.qty, item.unit, units);
  const notes = [item.note, converted].filter(Boolean).join(' · ');
  if (!confidence && !notes) return null;
  return (
    <AppText variant="caption" tone="soft" style={styles.assumptions}>
      {confidence && (
        <AppText variant="tag" tone={confidence.tone}>
          {confidence.label}
          {notes && ' · '}
        </AppText>
      )}
      {notes}
    </AppText>
  );
}

function AllergyFlags({ name, allergens }) {
  const found = findAllergies({ name, allergens }, useProfile().allergies);
  return found.map(({ allergy, certain }) => (
    <Notice
      key={allergy}
      tone="red"
      icon="warning"
      title={`${certain ? 'Contains' : 'May contain'} ${allergy.toLowerCase()}, one of your allergies`}
    />
  ));
}

export const ItemCard = memo(function ItemCard({ row, submitted, onChange, onMore, onRefresh }) {
  const { id, item, texts } = row;
  const name = texts.name || 'new item';
  const setRemoved = (removed) => onChange(id, (current) => ({ ...current, removed, edited: true }));
  if (row.removed) {
    return (
      <View style={[layout.row, styles.removed]}>
        <AppText tone="muted" numberOfLines={1} style={layout.grow}>
          Removed {name}
        </AppText>
        <Button
          kind="link"
          label="Undo"
          aria-label={`Undo removing ${name}`}
          onPress={() => setRemoved(false)}
        />
      </View>
    );
  }

  // A field that is blank on the way to a new value isn't an error until Save.
  const errors = Object.fromEntries(
    Object.entries(errorsOfRow(row)).filter(([key]) => submitted || texts[key] !== ''),
  );
  const onType = (key, text) => onChange(id, (current) => typeInto(current, key, text));
  const isRemembered = item.refId === REMEMBERED;
  return (
    <Card role="group" aria-label={name} testID="review-item" style={styles.card}>
      <Pill {...(isRemembered ? rememberedLook : sourceLooks[item.source])} style={styles.badge} />
      <View style={[layout.row, styles.top]}>
        <TextField
          aria-label="Item name"
          placeholder="Name"
          value={texts.name}
          invalid={Boolean(errors.name)}
          onChangeText={(text) => onType('name', text)}
          style={layout.grow}
          boxStyle={styles.nameBox}
          inputStyle={styles.name}
        />
        <IconButton
          icon="ellipsis-horizontal"
          tone="soft"
          label={`Options for ${name}`}
          onPress={() => onMore(id)}
        />
        <IconButton
          icon="trash-outline"
          tone="red"
          tinted
          label={`Remove ${name}`}
          onPress={() => setRemoved(true)}
        />
      </View>
      <Assumptions item={item} />
      <AllergyFlags name={texts.name} allergens={item.allergens} />
      <AmountStepper name={name} texts={texts} errors={errors} onType={onType} />
      <NutrientStrip name={name} texts={texts} errors={errors} onType={onType} />
      {Object.entries(errors).map(([key, message]) => (
        <FieldError
          key={key}
        >{`${fieldNames[key] ?? nutrientInfo[key]?.label ?? key}: ${message}`}</FieldError>
      ))}
      <ItemChoices row={row} onSwap={(chosen) => onChange(id, () => rowOf(chosen))} />
      {isRemembered && (
        <Button
          kind="link"
          icon="refresh"
          label="Use a fresh estimate"
          onPress={() => onRefresh(row)}
          style={styles.refresh}
        />
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { marginTop: 6, gap: 10 },
  badge: {
    position: 'absolute',
    top: -13,
    left: space.md,
    borderWidth: 1.5,
    borderColor: palette.card,
    paddingVertical: 3,
  },
  top: { gap: 2 },
  nameBox: { minHeight: TOUCH_TARGET, marginLeft: -7, paddingHorizontal: 6, borderColor: palette.card },
  name: { fontFamily: typeface.heavy, fontSize: 17, textOverflow: 'ellipsis' },
  assumptions: { marginTop: -8 },
  removed: { paddingLeft: space.md },
  refresh: { alignSelf: 'flex-start', marginVertical: -6, marginLeft: -space.sm },
});
