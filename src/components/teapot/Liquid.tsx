import { liquid, water, type Drink } from '@tea/core/art/liquid';
import { GLASS_BOX } from '@tea/core/art/potShape';
import { Drawing } from '../art/Drawing';
import { useScheme } from '../ui/theme';
import { Glide } from './Glide';
import { placeOf } from './placeOf';

type Props = { drink: Drink | 'water'; level: number };

function Filling({ drink, level }: Props) {
  const scheme = useScheme();
  const markup = drink === 'water' ? water(level, scheme) : liquid(drink, level);
  return <Drawing art={{ box: GLASS_BOX, markup }} />;
}

export function Liquid({ opacity, ...props }: Props & { opacity: number }) {
  return (
    <Glide style={{ ...placeOf(GLASS_BOX), opacity }}>
      <Filling {...props} />
    </Glide>
  );
}
