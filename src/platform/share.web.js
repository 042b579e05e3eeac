export async function shareFile(address, { name }) {
  Object.assign(document.createElement('a'), { href: address, download: name }).click();
}
