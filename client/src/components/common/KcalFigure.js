import { View } from 'react-native';
import { formatNumber } from '../../../../core/numbers.js';
import { AppText } from './AppText';

/** The figure at the end of a row. `isPartial` adds a "+", for a sum that lacks an unknown value. */
export const KcalFigure = ({ kcal, isPartial }) => (
  <View style={{ alignItems: 'flex-end' }}>
    <AppText variant="strong">
      {formatNumber(kcal)}
      {kcal !== null && isPartial && '+'}
    </AppText>
    <AppText variant="caption" tone="soft">
      kcal
    </AppText>
  </View>
);
