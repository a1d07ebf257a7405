/** Handlers by `KeyboardEvent.key`. */
export type KeyboardShortcuts = Partial<Record<string, () => void>>;

/** React Native has no global key events, so shortcuts exist only in the web implementation. */
export function useKeyboardShortcuts(_shortcuts: KeyboardShortcuts): void {}
