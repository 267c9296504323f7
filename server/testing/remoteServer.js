// The server for screen tests, in a process of its own: Jest's React Native
// sandbox cannot load it. A second port lets those tests call the seeds.
import { once } from 'node:events';
import { rmSync } from 'node:fs';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { startProviders } from './providers.js';
import * as seeds from './seed.js';
import { startServer } from './server.js';
import { printedCode, printedLink } from './signIn.js';

const providers = await startProviders();
const server = await startServer(providers.env);

const calls = {
  newUser: fields => server.newUser(fields),
  googleToken: claims => providers.googleToken(claims),
  googleCode: (claims, asked) => providers.googleCode(claims, asked),
  facebookToken: fields => providers.facebookToken(fields),
  linkFor: email => printedLink(server.printed, email),
  countActions: async eventId =>
    (
      await server.db
        .selectFrom('doorActions')
        .select('id')
        .where('eventId', '=', eventId)
        .execute()
    ).length,
  codeFor: email => printedCode(server.printed, email),
};
const run = ({ name, args }) =>
  calls[name] ? calls[name](...args) : seeds[name](server.services, ...args);

const control = createServer(async (request, response) => {
  response.setHeader('content-type', 'application/json');
  try {
    response.end(JSON.stringify({ result: await run(await json(request)) }));
  } catch (error) {
    response.end(JSON.stringify({ failure: error.stack }));
  }
});
await once(control.listen(0, '127.0.0.1'), 'listening');

// No graceful close: it can wait on clients that went with Jest.
process.once('disconnect', () => {
  rmSync(server.env.DATA_DIR, { recursive: true });
  process.exit();
});
process.send({
  url: server.url,
  controlUrl: `http://127.0.0.1:${control.address().port}`,
});
