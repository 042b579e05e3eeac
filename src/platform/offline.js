/** An installed app and its files are on the phone already. */
export function stayOnDevice() {}
