/** Wider than any screen, so that the shadow dims all of the preview outside the frame. */
export const MASK_SHADOW = '0 0 0 1000px rgba(11, 17, 32, 0.42)';
