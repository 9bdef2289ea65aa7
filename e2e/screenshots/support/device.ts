/** Relaunches the app without its files, such as the mountain index and tracks. Database rows remain. */
export async function relaunchWithoutFiles(phone) {
  const { page } = phone;
  const { origin } = new URL(page.url());
  await phone.runInSimulator(({ databases }) => databases.flushWrites());
  await page.goto('about:blank');
  const session = await page.context().newCDPSession(page);
  await session.send('Storage.clearDataForOrigin', { origin, storageTypes: 'file_systems' });
  phone.pendingRequests.clear();
  await phone.launchApp();
}

export function setCameraAvailable(phone, isAvailable) {
  return phone.runInSimulator(({ camera }, state) => camera.store.setState(state), { isAvailable });
}
