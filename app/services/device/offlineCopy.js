// An installed app is its own offline copy.
export function fetchOfflineCopy() {}
