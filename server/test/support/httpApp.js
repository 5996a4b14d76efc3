/** Adapts a server at `getUrl()` to the `inject` method that `createInstall` uses. */
export function createHttpApp(getUrl) {
  async function inject({ method, url, headers, body }) {
    const isJson = body !== undefined && !Buffer.isBuffer(body);
    const response = await fetch(getUrl() + url, {
      method,
      headers: isJson ? { ...headers, "content-type": "application/json" } : headers,
      body: isJson ? JSON.stringify(body) : body,
    });
    const rawPayload = Buffer.from(await response.arrayBuffer());
    return { statusCode: response.status, rawPayload, json: () => JSON.parse(rawPayload) };
  }
  return { inject };
}
