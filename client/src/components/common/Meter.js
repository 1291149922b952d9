import Bar from 'react-native-progress/Bar';
import { palette } from '../../constants/theme';

export const Meter = ({ share, colour, height = 8 }) => (
  <Bar
    aria-hidden
    animated={false}
    progress={Math.min(1, share)}
    width={null}
    height={height}
    borderWidth={0}
    borderRadius={height / 2}
    color={colour}
    unfilledColor={palette.track}
  />
);
