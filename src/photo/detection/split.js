// Equal spans of at most `longest` that cover `total`, each sharing at least `overlap` with the
// next. A span is [start, length], in whole pixels.
export default function split(total, longest, overlap) {
    const count = total <= longest ? 1 : Math.ceil((total - overlap) / (longest - overlap));
    const length = Math.ceil((total + overlap * (count - 1)) / count);
    const step = count === 1 ? 0 : (total - length) / (count - 1);
    return Array.from({ length: count }, (_, index) => [Math.round(index * step), length]);
}
