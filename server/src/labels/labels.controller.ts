import { Body, Controller, Get, Post } from '@nestjs/common';
import { type LabelJob, labelJobInputSchema, labelJobSchema } from '@reagentry/domain';
import { createZodDto } from 'nestjs-zod';
import type { Actor } from '../database/scope';
import { CurrentActor, Documented, IdParam } from '../http/decorators';
import { LabelsService } from './labels.service';

class LabelJobInputDto extends createZodDto(labelJobInputSchema) {}

@Controller('labels')
export class LabelsController {
  constructor(private readonly labels: LabelsService) {}

  @Post()
  @Documented('Mail yourself a PDF of serial labels', labelJobSchema)
  createLabelJob(@CurrentActor() actor: Actor, @Body() input: LabelJobInputDto): Promise<LabelJob> {
    return this.labels.createLabelJob(actor, input);
  }

  @Get(':id')
  @Documented('Get the status of a label job', labelJobSchema)
  getLabelJob(@CurrentActor() actor: Actor, @IdParam() id: string): Promise<LabelJob> {
    return this.labels.getLabelJob(actor, id);
  }
}
