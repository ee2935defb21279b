import { JsiSkCanvas } from '@shopify/react-native-skia/lib/module/skia/web/JsiSkCanvas';
import { useCallback, useEffect, useRef } from 'react';
import { View } from 'react-native';
import { useAnimatedReaction } from 'react-native-reanimated';

// Skia's own <Canvas> will not do in a browser: it shows sRGB values as Display P3, and keeps every
// frame's images until the garbage collector comes by.
function attach(element, drawFrame) {
    const { CanvasKit } = globalThis;
    const handle = CanvasKit.GetWebGLContext(element, { antialias: 0 });
    const context = CanvasKit.MakeWebGLContext(handle);
    let surface = null;
    let request = null;

    function paint() {
        request = null;
        if (surface) {
            const canvas = surface.getCanvas();
            canvas.clear(CanvasKit.TRANSPARENT);
            canvas.save();
            canvas.scale(devicePixelRatio, devicePixelRatio);
            drawFrame(new JsiSkCanvas(CanvasKit, canvas));
            canvas.restore();
            surface.flush();
        }
    }

    const observer = new ResizeObserver(() => {
        const width = Math.round(element.clientWidth * devicePixelRatio);
        const height = Math.round(element.clientHeight * devicePixelRatio);
        if (width && height) {
            surface?.delete();
            Object.assign(element, { width, height });
            surface = CanvasKit.MakeOnScreenGLSurface(
                context,
                width,
                height,
                CanvasKit.ColorSpace.SRGB,
            );
            paint();
        }
    });
    observer.observe(element);

    return {
        repaint: () => (request ??= requestAnimationFrame(paint)),
        detach() {
            observer.disconnect();
            surface?.delete();
            surface = null;
            context.delete();
            CanvasKit.deleteContext(handle);
            element.getContext('webgl2').getExtension('WEBGL_lose_context').loseContext();
        },
    };
}

export default function LiveCanvas({ draw, watch, style }) {
    const element = useRef(null);
    const screen = useRef(null);

    useEffect(() => {
        screen.current = attach(element.current, draw);
        return screen.current.detach;
    }, [draw]);

    const repaint = useCallback(() => screen.current?.repaint(), []);
    useAnimatedReaction(
        () => watch.map((value) => value.get()),
        () => repaint(),
    );

    return (
        <View aria-hidden style={style}>
            <canvas ref={element} style={{ position: 'absolute', width: '100%', height: '100%' }} />
        </View>
    );
}
