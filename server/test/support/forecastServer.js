import { once } from "node:events";
import { createServer } from "node:http";
import { gzipSync } from "node:zlib";

export const LAST_MODIFIED = "Tue, 12 Jan 2027 08:45:00 GMT";

/** A Locationforecast timeseries entry that starts at `time`. */
export function buildEntry(time, symbolCode, period = "next_1_hours") {
  const details = { air_temperature: -2.5, cloud_area_fraction: 87.5 };
  return {
    time,
    data: { instant: { details }, [period]: { summary: { symbol_code: symbolCode } } },
  };
}

export const buildForecastBody = (timeseries) => JSON.stringify({ properties: { timeseries } });

/**
 * Starts a loopback mock of the forecast source, which stops with the test `context`. Its responses
 * expire after 30 minutes. Assign `status`, `headers` or `body` on the result to change them.
 */
export async function startForecastServer(context, { body, getTime }) {
  const mock = { requests: [], status: 200, headers: {}, body };
  const server = createServer(({ headers, url }, response) => {
    mock.requests.push({ headers, url });
    response.writeHead(mock.status, {
      "content-encoding": "gzip",
      date: new Date(getTime()).toUTCString(),
      expires: new Date(getTime() + 30 * 60_000).toUTCString(),
      "last-modified": LAST_MODIFIED,
      ...mock.headers,
    });
    response.end(gzipSync(mock.body));
  });
  await once(server.listen(0, "127.0.0.1"), "listening");
  context.after(() => server.close());
  mock.url = `http://127.0.0.1:${server.address().port}/compact`;
  return mock;
}
