import { Body, Controller, Get, HttpCode, Post, Query } from '@nestjs/common';
import {
  type Container,
  type ContainerEvent,
  containerEventSchema,
  containerInputSchema,
  containerMoveSchema,
  containerQuerySchema,
  containerRestoreSchema,
  containerSchema,
  createPageSchema,
  type Page,
} from '@reagentry/domain';
import { createZodDto } from 'nestjs-zod';
import type { Actor } from '../database/scope';
import { CurrentActor, Documented, IdParam } from '../http/decorators';
import { PageQueryDto } from '../http/paging';
import { ContainerActionsService } from './container-actions.service';
import { ContainersService } from './containers.service';

class ContainerQueryDto extends createZodDto(containerQuerySchema) {}
class ContainerInputDto extends createZodDto(containerInputSchema) {}
class ContainerMoveDto extends createZodDto(containerMoveSchema) {}
class ContainerRestoreDto extends createZodDto(containerRestoreSchema) {}

@Controller('containers')
export class ContainersController {
  constructor(
    private readonly containers: ContainersService,
    private readonly actions: ContainerActionsService,
  ) {}

  @Get()
  @Documented(
    'Search containers by name, manufacturer, part number or serial',
    createPageSchema(containerSchema),
  )
  searchContainers(
    @CurrentActor() actor: Actor,
    @Query() query: ContainerQueryDto,
  ): Promise<Page<Container>> {
    return this.containers.searchContainers(actor, query);
  }

  @Post()
  @Documented('Create a container and count it in an open session', containerSchema)
  createContainer(
    @CurrentActor() actor: Actor,
    @Body() input: ContainerInputDto,
  ): Promise<Container> {
    return this.containers.createContainer(actor, input);
  }

  @Get(':id')
  @Documented('Get a container with its product', containerSchema)
  getContainer(@CurrentActor() actor: Actor, @IdParam() id: string): Promise<Container> {
    return this.containers.getContainer(actor, id);
  }

  @Get(':id/history')
  @Documented("List a container's events, newest first", createPageSchema(containerEventSchema))
  listHistory(
    @CurrentActor() actor: Actor,
    @IdParam() id: string,
    @Query() { cursor }: PageQueryDto,
  ): Promise<Page<ContainerEvent>> {
    return this.containers.listHistory(actor, id, cursor);
  }

  @Post(':id/move')
  @HttpCode(200)
  @Documented('Move a container during an open session', containerSchema)
  moveContainer(
    @CurrentActor() actor: Actor,
    @IdParam() id: string,
    @Body() input: ContainerMoveDto,
  ): Promise<Container> {
    return this.actions.moveContainer(actor, id, input);
  }

  @Post(':id/dispose')
  @HttpCode(200)
  @Documented('Mark a container as disposed', containerSchema)
  disposeContainer(@CurrentActor() actor: Actor, @IdParam() id: string): Promise<Container> {
    return this.actions.disposeContainer(actor, id);
  }

  @Post(':id/restore')
  @HttpCode(200)
  @Documented('Make a disposed container active again', containerSchema)
  restoreContainer(
    @CurrentActor() actor: Actor,
    @IdParam() id: string,
    @Body() input: ContainerRestoreDto,
  ): Promise<Container> {
    return this.actions.restoreContainer(actor, id, input);
  }
}
