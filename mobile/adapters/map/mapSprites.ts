import badge from '../../assets/map/badge.png';
import button from '../../assets/map/button.png';
import coin from '../../assets/map/coin.png';
import digit0 from '../../assets/map/digit-0.png';
import digit1 from '../../assets/map/digit-1.png';
import digit2 from '../../assets/map/digit-2.png';
import digit3 from '../../assets/map/digit-3.png';
import digit4 from '../../assets/map/digit-4.png';
import digit5 from '../../assets/map/digit-5.png';
import digit6 from '../../assets/map/digit-6.png';
import digit7 from '../../assets/map/digit-7.png';
import digit8 from '../../assets/map/digit-8.png';
import digit9 from '../../assets/map/digit-9.png';
import dugFlag1 from '../../assets/map/dug-flag-1.png';
import dugFlag2 from '../../assets/map/dug-flag-2.png';
import dugFlag3 from '../../assets/map/dug-flag-3.png';
import flag1 from '../../assets/map/flag-1.png';
import flag2 from '../../assets/map/flag-2.png';
import flag3 from '../../assets/map/flag-3.png';
import flag from '../../assets/map/flag.png';
import heading from '../../assets/map/heading.png';
import jewelry from '../../assets/map/jewelry.png';
import other from '../../assets/map/other.png';
import plus from '../../assets/map/plus.png';
import relic from '../../assets/map/relic.png';
import token from '../../assets/map/token.png';
import trash from '../../assets/map/trash.png';

/**
 * The images of symbol layers, by name. `dev/scripts/renderMapSprites.ts` draws them. Digits are
 * images too, because a map downloads its fonts and so has none offline.
 */
export const MAP_SPRITES = {
  badge,
  button,
  coin,
  'digit-0': digit0,
  'digit-1': digit1,
  'digit-2': digit2,
  'digit-3': digit3,
  'digit-4': digit4,
  'digit-5': digit5,
  'digit-6': digit6,
  'digit-7': digit7,
  'digit-8': digit8,
  'digit-9': digit9,
  'dug-flag-1': dugFlag1,
  'dug-flag-2': dugFlag2,
  'dug-flag-3': dugFlag3,
  flag,
  'flag-1': flag1,
  'flag-2': flag2,
  'flag-3': flag3,
  heading,
  jewelry,
  other,
  plus,
  relic,
  token,
  trash,
};
