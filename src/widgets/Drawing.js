import PropTypes from 'prop-types';
import { View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { useAppearance } from '../context/AppearanceContext';

/** Each drawing is a list of outlines on a 160 square, back to front, with the colour that fills it. */
const DRAWINGS = {
  medicines: [
    ['card', 'M42 56h52v62a8 8 0 0 1-8 8H50a8 8 0 0 1-8-8z'],
    ['mainFill', 'M42 36h52a4 4 0 0 1 4 4v16H38V40a4 4 0 0 1 4-4z'],
    [null, 'M68 78v24M56 90h24'],
    ['card', 'M103 100l12-12a11 11 0 0 1 16 16l-12 12z'],
    ['mainFill', 'M103 100l16 16-12 12a11 11 0 0 1-16-16z'],
  ],
  appointments: [
    ['card', 'M36 66h88v50a8 8 0 0 1-8 8H44a8 8 0 0 1-8-8z'],
    ['mainFill', 'M44 44h72a8 8 0 0 1 8 8v14H36V52a8 8 0 0 1 8-8z'],
    [null, 'M58 34v18M102 34v18M64 95l12 12 22-24'],
  ],
  contacts: [
    ['card', 'M104 52a14 14 0 1 0 .1 0zM84 118v-10a22 22 0 0 1 44 0v10z'],
    ['mainFill', 'M64 40a18 18 0 1 0 .1 0zM34 122v-8a30 30 0 0 1 60 0v8z'],
  ],
  prescriptions: [
    ['card', 'M52 32h44l18 18v72a6 6 0 0 1-6 6H52a6 6 0 0 1-6-6V38a6 6 0 0 1 6-6z'],
    ['mainFill', 'M69 50h12v10h10v12H81v10H69V72H59V60h10z'],
    [null, 'M60 98h40M60 112h26'],
  ],
  home: [
    ['card', 'M44 76l36-32 36 32v48H44z'],
    ['mainFill', 'M68 92h24v32H68zM28 78l52-46 52 46-8 9-44-39-44 39z'],
  ],
};

export const Drawing = ({ name }) => {
  const { colors, isLarge } = useAppearance();
  const size = isLarge ? 112 : 160;

  return (
    <View aria-hidden style={{ alignSelf: 'center' }}>
      <Svg width={size} height={size} viewBox="0 0 160 160">
        <Circle cx={80} cy={80} r={78} fill={colors.cardHeader} />
        <G stroke={colors.primary} strokeWidth={4} strokeLinecap="round" strokeLinejoin="round">
          {DRAWINGS[name].map(([fill, outline]) => (
            <Path key={outline} d={outline} fill={colors[fill] ?? 'none'} />
          ))}
        </G>
      </Svg>
    </View>
  );
};

Drawing.propTypes = {
  name: PropTypes.oneOf(Object.keys(DRAWINGS)).isRequired,
};
