const { fork } = require("node:child_process");
const { once } = require("node:events");

module.exports = async () => {
  globalThis.serverHost = fork(`${__dirname}/../../server/testing/remote.ts`, { execArgv: ["--import", "tsx"] });
  [process.env.TEST_CONTROL_URL] = await once(globalThis.serverHost, "message");
};
