import { StyleSheet, View } from 'react-native';
import { corner, layout, palette, space } from '../../constants/theme';
import { useOpenReview } from '../../hooks/open-review';
import { adoptEstimate } from '../../store/estimates';
import { notifyFailure } from '../../store/feedback';
import { ListRow } from '../common/ListRow';
import { Pill } from '../common/Pill';

/** Each opens Meal review, and nothing counts until it is saved there. */
export function Offers({ offers }) {
  const review = useOpenReview();
  if (offers.length === 0) return null;

  const open = ({ title, text, items, type, date }) =>
    items?.length
      ? review.fromItems(
          { rawText: text, title: items.length > 1 ? title : null, items: items.map(adoptEstimate) },
          { type, date },
        )
      : review.fromWords(text, { type, date }).catch(notifyFailure);

  return (
    <View style={layout.stack}>
      {offers.map((offer, index) => (
        <ListRow
          key={index}
          aria-label={`Log this: ${offer.title}`}
          title={offer.title}
          trailing={<Pill label="Log this" icon="add" tone="green" />}
          onPress={() => open(offer)}
          style={styles.offer}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  offer: {
    paddingHorizontal: 12,
    paddingVertical: space.xs,
    borderRadius: corner.control,
    borderWidth: 1,
    borderColor: palette.hairline,
    backgroundColor: palette.card,
  },
});
