import { expect, test as base } from '../../support/fixtures';
import { Deployment } from './deployment';
import type { DatabaseLogin } from './temporary-cluster';

interface Fixtures {
  databaseLogin: DatabaseLogin;
  serverCount: number;
  deployment: Deployment;
  secondDeployment: Deployment;
}

async function provideDeployment({ databaseLogin }, use) {
  const deployment = await Deployment.create(databaseLogin);
  await use(deployment);
  await deployment.destroy();
  expect(deployment.findForbiddenLogLines()).toEqual([]);
}

export const test = base.extend<Fixtures>({
  databaseLogin: ['owner', { option: true }],
  serverCount: [1, { option: true }],
  deployment: provideDeployment,
  secondDeployment: provideDeployment,
  // Starts the servers at once on the empty database. The organization's users call the first.
  org: async ({ deployment, serverCount }, use) => {
    await Promise.all(Array.from({ length: serverCount }, () => deployment.startServer()));
    await use(await deployment.createOrganization(deployment.servers[0]));
  },
});

export { expect };
