// The entry of `npm run dev` and `npm run dev:phone`: the server with its stand-ins, and Metro.
import { once } from 'node:events';
import { networkInterfaces } from 'node:os';
import { runCommand } from '@reagentry/server/src/cli/run-command';
import { SetupError } from '@reagentry/server/src/config/settings';
import getPort from 'get-port';
import { MemoryMailer } from '../stand-ins/server/memory-mailer';
import { TEST_PASSWORD } from '../testing/accounts';
import { KNOWN_UPC, registerBarcodePage, UNKNOWN_UPC } from './barcode-page';
import { DEMO_ADMIN, DEMO_MEMBER, DEMO_SERIALS, seedDemoData } from './demo-data';
import { type DevTarget, startMetro, waitForMetro } from './expo-cli';
import { ensureDevDatabase } from './local-database';
import { registerMailPage } from './mail-page';
import { createStandInServer } from './stand-in-server';

const PREFERRED_SERVER_PORT = 4000;
const PREFERRED_METRO_PORT = 8081;

function findLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  const lanAddress = addresses.find((address) => address?.family === 'IPv4' && !address.internal);
  if (!lanAddress) throw new SetupError('No local network address: join the network of the phone.');
  return lanAddress.address;
}

function formatInstructions(appUrl: string, serverUrl: string): string {
  return `
Reagentry is running. Press Ctrl-C to stop it.

  App       ${appUrl}
  Barcodes  ${serverUrl}/dev/barcodes
  Mail      ${serverUrl}/dev/mail

  Admin     ${DEMO_ADMIN.email}, password ${TEST_PASSWORD}
  Counter   ${DEMO_MEMBER.email}, password ${TEST_PASSWORD}

  Start a session at North Campus › Chemistry › Lab 204 › Flammables cabinet, then scan or type:
    ${KNOWN_UPC}  a product that the lookup source knows
    ${UNKNOWN_UPC}  an unknown product
    ${DEMO_SERIALS[0]}  a container in that cabinet
`;
}

await runCommand(async () => {
  const target: DevTarget = process.argv[2] === 'phone' ? 'phone' : 'browser';
  const [listenHost, serverHost, metroHost] =
    target === 'phone'
      ? ['0.0.0.0', findLanAddress(), findLanAddress()]
      : ['127.0.0.1', '127.0.0.1', 'localhost'];
  const serverPort = await getPort({ port: PREFERRED_SERVER_PORT, host: listenHost });
  const metroPort = await getPort({ port: PREFERRED_METRO_PORT });
  const serverUrl = `http://${serverHost}:${serverPort}`;

  const databaseUrl = await ensureDevDatabase();
  const mailer = new MemoryMailer();
  const server = await createStandInServer({ databaseUrl, publicUrl: serverUrl, mailer });
  server.enableCors({
    origin: [`http://localhost:${metroPort}`, `http://127.0.0.1:${metroPort}`],
    methods: ['GET', 'POST', 'PATCH', 'DELETE'],
  });
  const fastify = server.getHttpAdapter().getInstance();
  registerBarcodePage(fastify);
  registerMailPage(fastify, mailer.messages);
  await server.listen(serverPort, listenHost);
  await seedDemoData({ url: `http://127.0.0.1:${serverPort}`, databaseUrl });

  const metro = startMetro(target, metroPort, serverUrl);
  const metroExited = once(metro, 'exit');
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => metro.kill());
  if (await waitForMetro(metro, metroPort)) {
    console.log(formatInstructions(`http://${metroHost}:${metroPort}`, serverUrl));
  }
  await metroExited;
  await server.close();
  if (!metro.killed) process.exitCode = metro.exitCode ?? 1;
});
