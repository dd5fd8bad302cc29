import { Body, Controller, Get, Post, Query, Res } from '@nestjs/common';
import { resetPasswordInputSchema } from '@reagentry/domain';
import type { FastifyReply } from 'fastify';
import { createZodDto } from 'nestjs-zod';
import { z } from 'zod';
import { ApiError } from '../http/api-error';
import { Documented, Public } from '../http/decorators';
import { PasswordService } from './password.service';
import { INVALID_LINK_PAGE, renderFormPage, SUCCESS_PAGE } from './set-password.page';

const CONTENT_SECURITY_POLICY =
  "default-src 'none'; style-src 'unsafe-inline'; form-action 'self'; frame-ancestors 'none'";

class LinkQueryDto extends createZodDto(z.object({ token: z.string().default('') })) {}
class PasswordFormDto extends createZodDto(
  z.object({ password: z.string(), confirmation: z.string() }),
) {}

@Controller('set-password')
@Public()
export class SetPasswordController {
  constructor(private readonly passwordService: PasswordService) {}

  @Get()
  @Documented('Show the set-password page (HTML)')
  async showForm(@Query() { token }: LinkQueryDto, @Res() reply: FastifyReply): Promise<void> {
    if (await this.passwordService.findLinkToken(token)) sendPage(reply, 200, renderFormPage());
    else sendPage(reply, 400, INVALID_LINK_PAGE);
  }

  @Post()
  @Documented('Submit the set-password form (HTML)')
  async submitForm(
    @Query() { token }: LinkQueryDto,
    @Body() { password, confirmation }: PasswordFormDto,
    @Res() reply: FastifyReply,
  ): Promise<void> {
    if (!resetPasswordInputSchema.shape.password.safeParse(password).success) {
      return sendPage(reply, 400, renderFormPage('length'));
    }
    if (password !== confirmation) return sendPage(reply, 400, renderFormPage('mismatch'));
    try {
      await this.passwordService.setPassword({ token, password });
      sendPage(reply, 200, SUCCESS_PAGE);
    } catch (error) {
      if (!(error instanceof ApiError && error.code === 'invalid_link')) throw error;
      sendPage(reply, 400, INVALID_LINK_PAGE);
    }
  }
}

function sendPage(reply: FastifyReply, status: number, html: string): void {
  void reply
    .status(status)
    .type('text/html; charset=utf-8')
    .header('content-security-policy', CONTENT_SECURITY_POLICY)
    .send(html);
}
