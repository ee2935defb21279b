// Expo's browser picker decodes every file to measure it, and so loses those that it cannot.
function chooseFiles() {
    const input = Object.assign(document.createElement('input'), {
        type: 'file',
        accept: 'image/*,.heic,.heif',
        multiple: true,
        hidden: true,
    });
    document.body.append(input);
    return new Promise((resolve) => {
        input.onchange = input.oncancel = () => {
            resolve([...input.files]);
            input.remove();
        };
        input.click();
    });
}

export default {
    keepsLocation: true,

    async isDenied() {
        return false;
    },

    async pick(limit) {
        const picks = await chooseFiles();
        const dropped = picks.splice(limit).length;
        return picks.length > 0 ? { status: 'picked', picks, dropped } : { status: 'cancelled' };
    },

    async takePending() {
        return [];
    },
};
