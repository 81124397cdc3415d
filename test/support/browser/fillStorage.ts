/** Makes the browser refuse writes, as it does when full. Returns the way to undo that. */
export async function fillStorage(page) {
  const undo = await page.evaluateHandle(() => {
    const { put } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('The quota has been exceeded', 'QuotaExceededError');
    };
    return () => {
      IDBObjectStore.prototype.put = put;
    };
  });
  return () => undo.evaluate((run) => run());
}
