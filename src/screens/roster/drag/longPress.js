import { noop } from 'es-toolkit';

export const LONG_PRESS_MS = 280;

/** For a Pressable inside a DragSource: once it has `onLongPress`, the end of a drag is not a tap. */
export const DRAGGABLE_PRESS_PROPS = { delayLongPress: LONG_PRESS_MS, onLongPress: noop };
