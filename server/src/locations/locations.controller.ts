import { Body, Controller, Delete, Get, HttpCode, Patch, Post, Query } from '@nestjs/common';
import {
  createPageSchema,
  type Location,
  locationInputSchema,
  locationQuerySchema,
  locationSchema,
  locationUpdateSchema,
  type Page,
} from '@reagentry/domain';
import { createZodDto } from 'nestjs-zod';
import type { Actor } from '../database/scope';
import { AdminOnly, CurrentActor, Documented, IdParam } from '../http/decorators';
import { LocationsService } from './locations.service';

class LocationQueryDto extends createZodDto(locationQuerySchema) {}
class LocationInputDto extends createZodDto(locationInputSchema) {}
class LocationUpdateDto extends createZodDto(locationUpdateSchema) {}

@Controller('locations')
export class LocationsController {
  constructor(private readonly locations: LocationsService) {}

  @Get()
  @Documented('List locations by name', createPageSchema(locationSchema))
  listLocations(
    @CurrentActor() actor: Actor,
    @Query() query: LocationQueryDto,
  ): Promise<Page<Location>> {
    return this.locations.listLocations(actor, query);
  }

  @Post()
  @AdminOnly()
  @Documented('Create a location', locationSchema)
  createLocation(@CurrentActor() actor: Actor, @Body() input: LocationInputDto): Promise<Location> {
    return this.locations.createLocation(actor, input);
  }

  @Patch(':id')
  @AdminOnly()
  @Documented('Rename a location', locationSchema)
  renameLocation(
    @CurrentActor() actor: Actor,
    @IdParam() id: string,
    @Body() update: LocationUpdateDto,
  ): Promise<Location> {
    return this.locations.renameLocation(actor, id, update);
  }

  @Delete(':id')
  @AdminOnly()
  @HttpCode(204)
  @Documented('Delete a location that has no children, containers or open session')
  deleteLocation(@CurrentActor() actor: Actor, @IdParam() id: string): Promise<void> {
    return this.locations.deleteLocation(actor, id);
  }
}
