import { createContext } from 'react';

/** True inside a view that is captured as an image, where text does not scale and nothing moves. */
export const CaptureContext = createContext(false);
