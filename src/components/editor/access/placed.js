// The style that puts a view on a rectangle of its parent.
export default function placed({ x, y, w, h }) {
    return { position: 'absolute', left: x, top: y, width: w, height: h };
}
