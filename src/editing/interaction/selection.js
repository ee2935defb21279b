// Changes of the Editor's state that many of its actions share. See reducer.js for the fields.

export const deselected = (state) => ({ ...state, selectedId: null, hasHandles: false });

export const selected = (state, id) => ({
    ...state,
    selectedId: id,
    hasHandles: true,
    currentId: id,
});
