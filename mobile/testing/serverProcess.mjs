// The child process of forkedServer.js. It runs one TestServer at a time.
import { startTestServer } from '../../server/testing/testServer.js';

let server = null;

const procedures = {
  async createServer(options) {
    server = await startTestServer(options);
    return { url: server.url, config: server.config };
  },
  async destroyServer() {
    await server?.destroyServer();
    server = null;
  },
  startServer: () => server.startServer(),
  stopServer: () => server.stopServer(),
  runJobs: () => server.runJobs(),
  readSignInCode: (email) => server.readSignInCode(email),
  advanceClockTo: (time) => server.advanceClockTo(time),
};

process.on('message', async ({ callId, procedureName, argument }) => {
  try {
    process.send({ callId, result: await procedures[procedureName](argument) });
  } catch (error) {
    process.send({ callId, errorStack: error.stack });
  }
});
// Also fires when jest is killed, so that no database is left behind.
process.on('disconnect', procedures.destroyServer);
