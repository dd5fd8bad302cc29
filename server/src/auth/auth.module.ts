import { Module } from '@nestjs/common';
import { APP_GUARD } from '@nestjs/core';
import { AccountMailService } from './account-mail.service';
import { AuthController } from './auth.controller';
import { AuthGuard } from './auth.guard';
import { PasswordService } from './password.service';
import { SetPasswordController } from './set-password.controller';
import { SignInService } from './sign-in.service';

@Module({
  controllers: [AuthController, SetPasswordController],
  providers: [
    AccountMailService,
    PasswordService,
    SignInService,
    { provide: APP_GUARD, useClass: AuthGuard },
  ],
  exports: [AccountMailService],
})
export class AuthModule {}
