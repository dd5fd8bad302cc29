import { Body, Controller, Delete, Get, HttpCode, Patch, Post, Query } from '@nestjs/common';
import {
  createPageSchema,
  type ManagedUser,
  managedUserSchema,
  type Page,
  userInputSchema,
  userUpdateSchema,
} from '@reagentry/domain';
import { createZodDto } from 'nestjs-zod';
import type { Actor } from '../database/scope';
import { AdminOnly, CurrentActor, Documented, IdParam } from '../http/decorators';
import { PageQueryDto } from '../http/paging';
import { UsersService } from './users.service';

class UserInputDto extends createZodDto(userInputSchema) {}
class UserUpdateDto extends createZodDto(userUpdateSchema) {}

@Controller('users')
@AdminOnly()
export class UsersController {
  constructor(private readonly users: UsersService) {}

  @Get()
  @Documented('List users by name', createPageSchema(managedUserSchema))
  listUsers(
    @CurrentActor() actor: Actor,
    @Query() query: PageQueryDto,
  ): Promise<Page<ManagedUser>> {
    return this.users.listUsers(actor, query);
  }

  @Post()
  @Documented('Create a user and mail an invitation', managedUserSchema)
  createUser(@CurrentActor() actor: Actor, @Body() input: UserInputDto): Promise<ManagedUser> {
    return this.users.createUser(actor, input);
  }

  @Get(':id')
  @Documented('Get a user; a deleted one has `active: false`', managedUserSchema)
  getUser(@CurrentActor() actor: Actor, @IdParam() id: string): Promise<ManagedUser> {
    return this.users.getUser(actor, id);
  }

  @Patch(':id')
  @Documented('Change a name, email or role', managedUserSchema)
  updateUser(
    @CurrentActor() actor: Actor,
    @IdParam() id: string,
    @Body() update: UserUpdateDto,
  ): Promise<ManagedUser> {
    return this.users.updateUser(actor, id, update);
  }

  @Delete(':id')
  @HttpCode(204)
  @Documented('Delete a user, keeping their scans')
  deleteUser(@CurrentActor() actor: Actor, @IdParam() id: string): Promise<void> {
    return this.users.deleteUser(actor, id);
  }

  @Post(':id/invitation')
  @HttpCode(204)
  @Documented('Mail the invitation again')
  resendInvitation(@CurrentActor() actor: Actor, @IdParam() id: string): Promise<void> {
    return this.users.resendInvitation(actor, id);
  }
}
