import { test as base, expect } from '@playwright/test';
import { createTestOrganization, type TestOrganization } from '../../dev/testing/test-organization';
import { Phone } from './phone';

interface Fixtures {
  org: TestOrganization;
  phone: Phone;
  secondPhone: Phone;
}

export const serverAddresses = {
  url: process.env.E2E_SERVER_URL,
  databaseUrl: process.env.E2E_DATABASE_URL,
};

export const test = base.extend<Fixtures>({
  baseURL: serverAddresses.url,
  org: async ({ baseURL }, use) => {
    await use(await createTestOrganization({ ...serverAddresses, url: baseURL }));
  },
  phone: async ({ page }, use) => {
    const phone = await Phone.create(page);
    await use(phone);
    expect(phone.faults).toEqual([]);
  },
  secondPhone: async ({ browser }, use) => {
    const context = await browser.newContext();
    const phone = await Phone.create(await context.newPage());
    await use(phone);
    await context.close();
    expect(phone.faults).toEqual([]);
  },
});

/** Waits for the message at `index` among those that the SMTP server received for `recipient`. */
export async function waitForMail(recipient: string, index = 0) {
  const findMessage = async () => {
    const response = await fetch(`${serverAddresses.url}/dev/inbox`);
    const messages = JSON.parse(await response.text(), (_key, value) =>
      value?.type === 'Buffer' ? Buffer.from(value) : value,
    );
    return messages.filter((message) => message.to === recipient)[index];
  };
  await expect.poll(findMessage).toBeDefined();
  return findMessage();
}

export { expect };
