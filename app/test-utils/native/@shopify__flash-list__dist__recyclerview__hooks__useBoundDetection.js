// Nothing scrolls under Jest, so no list reaches its end, although the tall window of measureLayout would show it.
const bounds = { checkBounds() {} };

module.exports = { useBoundDetection: () => bounds };
