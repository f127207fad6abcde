export const SPACE = { tight: 4, small: 8, medium: 12, large: 16 };

export const RADIUS = 8;

/** The least height of anything that can be tapped. */
export const TARGET = 56;

/** From this text scale on, rows stack and icons give way to words. */
export const LARGE_SCALE = 1.5;

/** Lines any longer are hard to follow on a tablet or a phone on its side. */
export const READING_WIDTH = { width: '100%', maxWidth: 720, alignSelf: 'center' };
