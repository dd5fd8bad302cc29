import { Body, Controller, Get, HttpCode, Ip, Post, Req } from '@nestjs/common';
import {
  forgotPasswordInputSchema,
  loginInputSchema,
  type LoginResponse,
  loginResponseSchema,
  resetPasswordInputSchema,
  type User,
  userSchema,
} from '@reagentry/domain';
import type { FastifyRequest } from 'fastify';
import { createZodDto } from 'nestjs-zod';
import type { Actor } from '../database/scope';
import { CurrentActor, Documented, Public } from '../http/decorators';
import { PasswordService } from './password.service';
import { SignInService } from './sign-in.service';
import { readBearerToken } from './tokens';

class LoginDto extends createZodDto(loginInputSchema) {}
class ForgotPasswordDto extends createZodDto(forgotPasswordInputSchema) {}
class ResetPasswordDto extends createZodDto(resetPasswordInputSchema) {}

@Controller('auth')
export class AuthController {
  constructor(
    private readonly signInService: SignInService,
    private readonly passwordService: PasswordService,
  ) {}

  @Post('login')
  @Public()
  @HttpCode(200)
  @Documented('Sign in with email and password', loginResponseSchema)
  signIn(@Body() input: LoginDto, @Ip() ipAddress: string): Promise<LoginResponse> {
    return this.signInService.signIn(input, ipAddress);
  }

  @Post('logout')
  @HttpCode(204)
  @Documented('Revoke the bearer token')
  async signOut(@CurrentActor() actor: Actor, @Req() request: FastifyRequest): Promise<void> {
    const accessToken = readBearerToken(request.headers.authorization);
    if (accessToken !== null) await this.signInService.signOut(actor, accessToken);
  }

  @Get('me')
  @Documented('Get the signed-in user', userSchema)
  getCurrentUser(@CurrentActor() actor: Actor): Promise<User> {
    return this.signInService.getCurrentUser(actor);
  }

  @Post('forgot')
  @Public()
  @HttpCode(204)
  @Documented('Mail a set-password link if the address has an account')
  requestReset(@Body() input: ForgotPasswordDto, @Ip() ipAddress: string): Promise<void> {
    return this.passwordService.requestReset(input.email, ipAddress);
  }

  @Post('reset')
  @Public()
  @HttpCode(204)
  @Documented('Set a password with the token of a set-password link')
  setPassword(@Body() input: ResetPasswordDto): Promise<void> {
    return this.passwordService.setPassword(input);
  }
}
