import { View } from 'react-native';
import { layout } from '../../constants/theme';
import { Pill } from '../common/Pill';

export const DayStatus = ({ status, totals, style }) => (
  <View style={[layout.wrap, style]}>
    <Pill {...status} />
    {totals.incomplete && <Pill label="Incomplete" icon="help-circle" tone="amber" />}
  </View>
);
