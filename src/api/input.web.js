import over from 'lodash/over';
import { PointerType } from 'react-native-gesture-handler';

// A wheel's step in lines or pages counts as this many pixels.
const LINE_HEIGHT = 16;

// Names a key press, such as 'Delete', 'Shift+ArrowLeft' or 'Command+z'. Control counts as Command.
function nameOf({ key, ctrlKey, metaKey, shiftKey }) {
    const isLetter = /^[a-z]$/i.test(key);
    const shift = shiftKey && (isLetter || key.length > 1) ? 'Shift+' : '';
    return `${ctrlKey || metaKey ? 'Command+' : ''}${shift}${isLetter ? key.toLowerCase() : key}`;
}

function answer(event, handlers) {
    const handler = handlers[nameOf(event)];
    if (handler && !event.defaultPrevented) {
        event.preventDefault();
        handler();
    }
}

function listen(target, type, listener, capture = false) {
    target.addEventListener(type, listener, { capture, passive: false });
    return () => target.removeEventListener(type, listener, capture);
}

const keys = (handlers) => ({ tabIndex: 0, onKeyDown: (event) => answer(event, handlers) });

export default {
    // A browser has no list of custom actions: the keys that `onKey` hears stand in for them.
    operable: (onActivate) => ({
        ...keys({ ' ': onActivate, Enter: onActivate }),
        // A screen reader's click comes with no pointer. A real one is the gesture's to handle.
        onClick: (event) => event.detail === 0 && onActivate(),
    }),

    keys,

    // Gesture handler reports Space and Enter as taps too, which would switch a face twice.
    keyPointer: PointerType.KEY,

    // A view whose overflow is only hidden still scrolls when something in it takes the focus.
    clipped: { overflow: 'clip' },

    onKey: (getHandlers) => listen(window, 'keydown', (event) => answer(event, getHandlers())),

    onBack: () => () => {},

    claimTouches: (view) =>
        over(
            // Chromium takes a fast drag for a fling, even where nothing scrolls, and spends the next
            // tap on stopping it.
            listen(view, 'touchmove', (event) => event.preventDefault()),
            // Gesture handler would take a right click for a finger.
            listen(
                view,
                'pointerdown',
                (event) => event.button && event.stopImmediatePropagation(),
                true,
            ),
        ),

    // Calls back with the pointer's place in the view, and a zoom factor or a distance to pan.
    // With a `scrollAxis` of 'dx' or 'dy', the plain wheel pans that way in place of zooming.
    onWheel: (view, scrollAxis, listener) =>
        listen(view, 'wheel', (event) => {
            event.preventDefault();
            const { left, top } = view.getBoundingClientRect();
            const unit = event.deltaMode ? LINE_HEIGHT : 1;
            const [dx, dy] = [event.deltaX * unit, event.deltaY * unit];
            const at = { x: event.clientX - left, y: event.clientY - top };
            if (event.shiftKey || Math.abs(dx) > Math.abs(dy)) {
                listener({ at, dx: -dx, dy: -dy });
            } else if (scrollAxis && !event.ctrlKey) {
                listener({ at, [scrollAxis]: -dy });
            } else {
                // A trackpad's pinch arrives as small steps with Control held.
                listener({ at, factor: Math.exp(-dy / (event.ctrlKey ? 100 : 400)) });
            }
        }),
};
