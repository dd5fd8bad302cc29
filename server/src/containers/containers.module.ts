import { Module } from '@nestjs/common';
import { SessionsModule } from '../sessions/sessions.module';
import { ContainerActionsService } from './container-actions.service';
import { ContainersController } from './containers.controller';
import { ContainersService } from './containers.service';

@Module({
  imports: [SessionsModule],
  controllers: [ContainersController],
  providers: [ContainersService, ContainerActionsService],
})
export class ContainersModule {}
