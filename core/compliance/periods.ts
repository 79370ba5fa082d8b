import { RULER_START_YEARS } from './rulers';

/**
 * The first year of each period and reign, negative for BC. Dates are English ones, moved earlier
 * where Scotland or common usage starts earlier. Keys are lowercase and have no hyphens.
 * "Edwardian" is absent: detectorists also use it for the pennies of Edward I to III.
 */
export const PERIOD_START_YEARS = new Map(
  Object.entries({
    prehistoric: -900_000,
    'stone age': -900_000,
    paleolithic: -900_000,
    'lower paleolithic': -900_000,
    'upper paleolithic': -40_000,
    mesolithic: -10_000,
    neolithic: -4000,
    'bronze age': -2500,
    'iron age': -800,
    celtic: -800,
    roman: 43,
    'romano british': 43,
    'roman republic': -509,
    'roman republican': -509,
    byzantine: 330,
    'early medieval': 410,
    saxon: 410,
    'anglo saxon': 410,
    viking: 750,
    norman: 1066,
    medieval: 1066,
    'post medieval': 1500,
    tudor: 1485,
    elizabethan: 1558,
    stuart: 1603,
    jacobean: 1567,
    georgian: 1714,
    regency: 1795,
    victorian: 1837,
    'early modern': 1450,
    'late modern': 1750,
    modern: 1900,
    ww1: 1914,
    wwi: 1914,
    ww2: 1939,
    wwii: 1939,
    ...RULER_START_YEARS,
  }),
);
