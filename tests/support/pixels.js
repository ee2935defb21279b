const sharp = require('sharp');

// A PNG whose pixel at (x, y) is `colourAt(x, y)`: [r, g, b], with an optional alpha.
function pngOf(size, colourAt) {
    const bytes = Buffer.alloc(size.width * size.height * 4, 255);
    for (let at = 0; at < size.width * size.height; at++) {
        bytes.set(colourAt(at % size.width, Math.floor(at / size.width)), at * 4);
    }
    return sharp(bytes, { raw: { ...size, channels: 4 } })
        .png()
        .toBuffer();
}

module.exports = { pngOf };
