const GREY = '#808080';

// The undercoat is this many pixels narrower than its line, so that it does not tint the edge.
const INSET = 1.5;

// A pen for full-size drawing. Where a smoothed line crosses itself, Skia and browsers leave a few
// pixels up to a quarter transparent. One segment cannot cross itself, so each gets a solid undercoat.
export default function sealed(pen) {
    return (outline, ink) => {
        const { line = [], width } = outline;
        line.slice(1).forEach((end, index) =>
            pen({ line: [line[index], end], width: width - INSET }, { colour: ink.colour ?? GREY }),
        );
        pen(outline, ink);
    };
}
