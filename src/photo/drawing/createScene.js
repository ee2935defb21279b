import pickBy from 'lodash/pickBy';
import { intersect, inflate, rectOf, roundOut } from '../../editing/geometry';
import { groupsOf } from '../../editing/groups';
import { patchesOfGroups } from '../../editing/patches';
import { visibleRect } from '../../editing/viewport';
import { loadDetail } from '../files/loadImage';
import createLayer from './createLayer';
import { lendSource } from './loadSource';
import paintPart from './paintPart';

// A layer is sharp enough until the screen wants this much more from it.
const SHARPNESS_SLACK = 1.15;

// The detail reaches this share beyond the screen, so that a small pan needs no new one.
const DETAIL_MARGIN = 0.15;

// The Editor's picture: a screen-sized layer of the whole photo and, when zoomed in, a sharp layer of
// the part in view. `show` is given what changed of { source, covers, groups, whole, detail }. It owns
// the layers' pictures, and disposes them by passing the changes to `changeScene`.
export default function createScene(photo, source, fitScale, show) {
    // Copying the source as it is takes less time than shrinking it a little.
    const isNearlyWhole = 2 * fitScale * source.width > source.image.width();
    const base = paintPart(source, [], rectOf(source), isNearlyWhole ? 1 : fitScale);
    const whole = createLayer(source, base, rectOf(source));
    // Export opens over the Editor, so its preview and the saved file need not decode the source again.
    const stopLending = lendSource(photo, source);
    let detail = null;
    let patches = [];
    let wanted = null;
    let isLoading = false;
    let isClosed = false;

    const redraw = () =>
        pickBy({ whole: whole.update(patches), detail: detail?.layer.update(patches) });

    function dropDetail() {
        detail?.layer.dispose();
        detail = null;
    }

    // The old layer stays in use until the new one is drawn, so a failure leaves nothing stale on screen.
    function replaceDetail(image, rect, scale) {
        let layer;
        let picture;
        try {
            layer = createLayer(source, image, rect);
            picture = layer.update(patches);
        } catch (error) {
            layer?.dispose();
            image.dispose();
            throw error;
        }
        dropDetail();
        detail = { rect, scale, layer };
        show({ detail: picture });
    }

    const suffices = (scale, need) => scale * SHARPNESS_SLACK >= need.scale;

    function detailSuffices(need) {
        const shared = detail && intersect(detail.rect, need.rect);
        return (
            shared?.w === need.rect.w && shared.h === need.rect.h && suffices(detail.scale, need)
        );
    }

    // One load at a time, since each decodes the whole photo. The newest wish wins.
    async function fetchDetail() {
        while (wanted && !isClosed && !detailSuffices(wanted)) {
            const { rect: seen, scale } = wanted;
            const margin = DETAIL_MARGIN * Math.min(seen.w, seen.h);
            const rect = intersect(roundOut(inflate(seen, margin)), rectOf(source));
            const size = { width: Math.ceil(rect.w * scale), height: Math.ceil(rect.h * scale) };
            const image = await loadDetail(photo, rect, size);
            if (isClosed || !wanted) {
                image.dispose();
                return;
            }
            replaceDetail(image, rect, scale);
        }
    }

    return {
        setCovers(covers) {
            const groups = groupsOf(covers, source);
            patches = patchesOfGroups(groups, source);
            show({ source, covers, groups, ...redraw() });
        },

        // Makes what this view shows sharp. `density` is screen pixels a point.
        async lookAt(view, stage, density) {
            const rect = intersect(roundOut(visibleRect(view, stage)), rectOf(source));
            const need = { rect, scale: Math.min(1, view.scale * density) };
            wanted = rect && !suffices(base.width() / source.width, need) ? need : null;
            if (!wanted && detail) {
                dropDetail();
                show({ detail: null });
            }
            if (!isLoading) {
                isLoading = true;
                await fetchDetail().finally(() => (isLoading = false));
            }
        },

        dispose() {
            isClosed = true;
            stopLending();
            whole.dispose();
            dropDetail();
        },
    };
}
