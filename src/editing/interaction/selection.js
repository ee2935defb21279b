// Changes of the Editor's state that many of its actions share. See reducer.js for the fields.

export const deselected = (state) => ({ ...state, selectedId: null, hasHandles: false });

export const selected = (state, id) => ({
    ...state,
    selectedId: id,
    hasHandles: true,
    currentId: id,
});

// What a finger makes gets no handles, so that the next touch cannot catch one by accident. An open
// style sheet does turn to it.
export const withoutHandles = (state, id) => ({
    ...deselected(state),
    selectedId: state.isStyling ? id : null,
});
