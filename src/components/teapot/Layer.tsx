import { View } from 'react-native';

import type { Art } from '@tea/core/art/svg';
import { Drawing } from '../art/Drawing';
import { placeOf, type Point } from './placeOf';

/** A drawing that stays where it is on the stage. */
export function Layer({ art, at }: { art: Art; at?: Point }) {
  return (
    <View style={placeOf(art.box, at)}>
      <Drawing art={art} />
    </View>
  );
}
