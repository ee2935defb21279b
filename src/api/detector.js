// The native module itself: the wrapper's own class swallows errors.
import mlKit from '@infinitered/react-native-mlkit-face-detection/build/module/RNMLKitFaceDetectionModule';
import files from './files';
import { crop, renderToFile } from './images/manipulate';

// The default minimum, a tenth of the image's width, misses group photos.
const OPTIONS = { performanceMode: 'accurate', minFaceSize: 0.04 };

let initialised;
const tiles = new Set();

const initialise = () => (initialised ??= mlKit.initialize(OPTIONS));

function cutTile(uri, { area, width, height, turns }) {
    const edit = (context) => {
        crop(context, area);
        context.resize({ width, height });
        if (turns) {
            context.rotate(90 * turns);
        }
    };
    return renderToFile(uri, edit, { mimeType: 'image/jpeg', quality: 0.92 });
}

function deleteTile(tile) {
    tiles.delete(tile);
    if (tile.exists) {
        tile.delete();
    }
}

const detector = {
    lanes: 1,
    // ML Kit wants faces of 100 px, and does not see those that lie on their side.
    levels: [
        { size: 1400, maxZoom: 4 },
        { size: 3500, maxZoom: 4, tile: 2240, overlap: 320 },
        { size: 1400, maxZoom: 4, turns: 1 },
        { size: 1400, maxZoom: 4, turns: 3 },
    ],

    async warmUp() {
        await initialise().catch(detector.reset);
    },

    async scan(preview, pass) {
        await initialise();
        const tile = await cutTile(files.uri(preview.name), pass);
        tiles.add(tile);
        try {
            const { faces } = await mlKit.detectFaces(tile.uri);
            return faces.map(({ frame: { origin, size } }) => ({
                x: origin.x,
                y: origin.y,
                w: size.x,
                h: size.y,
                confidence: 1,
            }));
        } finally {
            deleteTile(tile);
        }
    },

    // ML Kit cannot be cancelled, so a hung detector is left behind for a new one.
    reset() {
        initialised = undefined;
        tiles.forEach(deleteTile);
    },
};

export default detector;
