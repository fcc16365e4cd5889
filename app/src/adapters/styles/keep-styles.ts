// On a phone, Unistyles keeps its styles in native code.
export {};
