import { createContext } from 'react';

/** True inside a screen's header while it floats over the hero. */
export const IsOverHeroContext = createContext(false);
