// The phones' limits on memory and threads.
import { randomBytes } from 'node:crypto';
import detectorModule from '@infinitered/react-native-mlkit-face-detection/build/module/RNMLKitFaceDetectionModule';
import { Skia } from '@shopify/react-native-skia';
import { render, waitFor } from '@testing-library/react-native';
import { makeMutable } from 'react-native-reanimated';
import files from '../../../src/api/files';
import LiveCanvas from '../../../src/api/LiveCanvas';
import { card, decode } from '../../support/photos';
import { mlKit } from '../doubles/faceDetection';
import { device } from '../doubles/files';
import { open, save } from '../files/steps';

const until = (check) => waitFor(check, { timeout: 30000 });

test("a file that is larger than Android's Java heap is read whole", async () => {
    device.javaHeapBytes = 5e6;
    const bytes = randomBytes(9e6);
    await files.write('large', bytes);
    expect(bytes.equals(await files.read('large'))).toBe(true);
    expect(device.unreleased).toBe(0);
});

test('photos open and save while a search hangs', async () => {
    const jpeg = await card().jpeg().toBuffer();
    const searched = await open(jpeg, 'searched');
    mlKit.hang();
    await detectorModule.initialize({});
    Promise.allSettled([detectorModule.detectFaces(files.uri(searched.preview.name))]);
    await until(() => expect(mlKit.passes).toHaveLength(1));
    expect(await decode(await save(await open(jpeg)))).toMatchObject({ width: 96 });
});

test('the live canvas disposes its recorders and its old pictures', async () => {
    const alive = new Set();
    const track = (object) => {
        const dispose = object.dispose.bind(object);
        object.dispose = () => alive.delete(object) && dispose();
        alive.add(object);
        return object;
    };
    const { PictureRecorder } = Skia;
    const recorders = jest.spyOn(Skia, 'PictureRecorder').mockImplementation(() => {
        const recorder = track(PictureRecorder());
        const finish = recorder.finishRecordingAsPicture.bind(recorder);
        return Object.assign(recorder, { finishRecordingAsPicture: () => track(finish()) });
    });

    const frame = makeMutable(0);
    const draw = (canvas) => {
        'worklet';
        canvas.translate(frame.get(), 0);
    };
    render(<LiveCanvas draw={draw} watch={[frame]} />);
    for (let next = 1; next <= 6; next++) {
        recorders.mockClear();
        frame.set(next);
        await until(() => expect(recorders).toHaveBeenCalled());
    }
    // The picture of the first render, and the last two.
    await until(() => expect(alive.size).toBeLessThanOrEqual(3));
});
