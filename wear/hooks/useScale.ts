import { createContext, useContext } from 'react';

/** The smallest round Wear OS display. Every size in the components is given for it. */
export const BASE_DIAMETER_DP = 192;

export const ScaleContext = createContext(1);

/** The display's diameter divided by `BASE_DIAMETER_DP`. */
export function useScale(): number {
  return useContext(ScaleContext);
}
