// Serves the stand-in on the loopback interface, for tests. PORT=0 selects a free port.
import { buildStandIn } from "./standIn.mjs";

const url = await buildStandIn().listen({ host: "127.0.0.1", port: Number(process.env.PORT) });
console.log(`Stand-in listening at ${url}`);
