import library from './library';

export default {
    async share(file, onOpen) {
        const content = { files: [new File([file.bytes], file.name, { type: file.mimeType })] };
        await onOpen();
        if (!navigator.canShare?.(content)) {
            await library.save(file);
            return;
        }
        try {
            await navigator.share(content);
        } catch (error) {
            // A browser refuses its sheet when the export took too long after the tap.
            if (error.name !== 'AbortError') {
                await library.save(file);
            }
        }
    },
};
