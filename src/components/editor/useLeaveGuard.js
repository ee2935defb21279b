// screens/Editor.js guards the way back.
export default function useLeaveGuard() {}
