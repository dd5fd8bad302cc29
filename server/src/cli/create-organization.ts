import { parseArgs } from 'node:util';
import { emailSchema, nameSchema } from '@reagentry/domain';
import { z } from 'zod';
import { buildSetPasswordUrl } from '../auth/tokens';
import { accountSettingsSchema, readSettings, SetupError } from '../config/settings';
import { Database } from '../database/database';
import { createOrganization } from '../organizations/create-organization';
import { runCommand } from './run-command';

const USAGE = 'Usage: npm run org:create -- --name NAME --admin-name NAME --admin-email EMAIL';

const argumentsSchema = z.object({
  name: nameSchema,
  'admin-name': nameSchema,
  'admin-email': emailSchema,
});

await runCommand(async () => {
  const option = { type: 'string' } as const;
  const { values } = parseArgs({
    options: { name: option, 'admin-name': option, 'admin-email': option },
  });
  const parsed = argumentsSchema.safeParse(values);
  if (!parsed.success) throw new SetupError(`${z.prettifyError(parsed.error)}\n${USAGE}`);
  const { name, 'admin-name': adminName, 'admin-email': adminEmail } = parsed.data;

  const settings = readSettings(accountSettingsSchema);
  const database = await Database.open(settings.DATABASE_URL);
  const { invitationToken } = await createOrganization(database, { name, adminName, adminEmail });
  await database.close();
  console.log(`Created ${name}. ${adminEmail} sets a password with this single-use link:`);
  console.log(buildSetPasswordUrl(settings.PUBLIC_URL, invitationToken));
});
