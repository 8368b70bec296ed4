import { Controller, Delete, HttpCode, HttpStatus } from '@nestjs/common';
import { ApiNoContentResponse } from '@nestjs/swagger';
import { UserId } from '../auth/auth.decorators.js';
import { AccountRepository } from './account.repository.js';

@Controller('account')
export class AccountController {
  constructor(private readonly accountRepository: AccountRepository) {}

  @Delete()
  @HttpCode(HttpStatus.NO_CONTENT)
  @ApiNoContentResponse({ description: 'The account and all of its data are deleted.' })
  deleteAccount(@UserId() userId: string): Promise<void> {
    return this.accountRepository.deleteAccount(userId);
  }
}
