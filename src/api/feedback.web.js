const liveRegion = document.body.appendChild(document.createElement('div'));
liveRegion.ariaLive = 'polite';
liveRegion.style.cssText = 'position:fixed;top:0;width:1px;height:1px;overflow:hidden;opacity:0';

export default {
    async tick() {
        navigator.vibrate?.(8);
    },

    // A new node each time, so that the same words twice are spoken twice.
    async announce(message) {
        liveRegion.replaceChildren(message);
    },

    async announceAlert() {},
};
