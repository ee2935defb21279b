// Takes the colour out of an RGBA image, in place.
export default function toGrey({ data }) {
    for (let at = 0; at < data.length; at += 4) {
        data[at] = data[at + 1] = data[at + 2] = (data[at] + data[at + 1] + data[at + 2]) / 3;
    }
}
