import { Controller, Get } from '@nestjs/common';
import { z } from 'zod';
import { Database } from '../database/database';
import { Documented, Public } from './decorators';

@Controller('health')
export class HealthController {
  constructor(private readonly database: Database) {}

  @Get()
  @Public()
  @Documented('Check that the database answers', z.object({ status: z.literal('ok') }))
  checkHealth(): Promise<{ status: 'ok' }> {
    return this.database.runTransaction({}, async () => ({ status: 'ok' }));
  }
}
