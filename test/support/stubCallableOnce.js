/** Answers the app's next call of the callable with `body`, in the callable protocol's format. */
export function stubCallableOnce(functionName, body) {
  const originalFetch = global.fetch;
  const fetchSpy = jest.spyOn(global, 'fetch').mockImplementation(async (url, options) => {
    if (!String(url).endsWith(`/${functionName}`)) return originalFetch(url, options);
    fetchSpy.mockRestore();
    return { status: body.error ? 400 : 200, json: async () => body };
  });
}
