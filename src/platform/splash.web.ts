export function holdSplash() {}

export function hideSplash() {}
