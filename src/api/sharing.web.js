import reportError from '../utilities/reportError';
import library from './library';

export default {
    // Downloads the file where the browser has no share sheet, or refuses to open it.
    async share(file, onOpen) {
        const content = { files: [new File([file.bytes], file.name, { type: file.mimeType })] };
        await onOpen();
        if (navigator.canShare?.(content)) {
            try {
                await navigator.share(content);
                return { isCancelled: false };
            } catch (error) {
                if (error.name === 'AbortError') {
                    return { isCancelled: true };
                }
                // A browser refuses its sheet when the export took too long after the tap.
                reportError(error, 'opening the share sheet');
            }
        }
        await library.save(file);
        return { isCancelled: false };
    },
};
