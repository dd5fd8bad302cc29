import { type DynamicModule, Module, type Provider } from '@nestjs/common';
import { APP_FILTER, APP_PIPE } from '@nestjs/core';
import { ZodValidationPipe } from 'nestjs-zod';
import { AuthModule } from './auth/auth.module';
import { CatalogModule } from './catalog/catalog.module';
import { SERVER_OPTIONS, type ServerOptions } from './config/server-options';
import { ContainersModule } from './containers/containers.module';
import { Database } from './database/database';
import { ExportsModule } from './exports/exports.module';
import { ErrorFilter } from './http/error.filter';
import { HealthController } from './http/health.controller';
import { JobQueue } from './jobs/job-queue';
import { LabelsModule } from './labels/labels.module';
import { LocationsModule } from './locations/locations.module';
import { LookupModule } from './lookup/lookup.module';
import { ProductsModule } from './products/products.module';
import { SdsModule } from './sds/sds.module';
import { SessionsModule } from './sessions/sessions.module';
import { UsersModule } from './users/users.module';

@Module({
  imports: [
    AuthModule,
    UsersModule,
    LocationsModule,
    LookupModule,
    ProductsModule,
    CatalogModule,
    SdsModule,
    ContainersModule,
    SessionsModule,
    ExportsModule,
    LabelsModule,
  ],
  controllers: [HealthController],
  providers: [
    { provide: APP_PIPE, useClass: ZodValidationPipe },
    { provide: APP_FILTER, useClass: ErrorFilter },
  ],
})
export class ServerModule {
  /** Makes the options, the database and the job queue available to every feature module. */
  static register(options: ServerOptions, database: Database): DynamicModule {
    const providers: Provider[] = [
      { provide: SERVER_OPTIONS, useFactory: () => options },
      { provide: Database, useFactory: () => database },
      { provide: JobQueue, useFactory: () => new JobQueue(database.connectionConfig) },
    ];
    return { module: ServerModule, global: true, providers, exports: providers };
  }
}
