import {
  Body,
  Controller,
  Get,
  Inject,
  Param,
  Patch,
  Post,
  UploadedFile,
  UseInterceptors,
} from '@nestjs/common';
import { FileInterceptor } from '@nestjs/platform-express';
import { ApiConsumes, ApiCreatedResponse, ApiOkResponse } from '@nestjs/swagger';
import { UserId } from '../auth/auth.decorators.js';
import { CONFIG, type Config } from '../config/config.js';
import { ValidationError } from '../http/api-error.js';
import { idSchema } from '../schemas/primitive.schemas.js';
import {
  type CreateEstimateRequest,
  createEstimateRequestSchema,
  type CreateEstimateResponse,
  createEstimateResponseSchema,
  type Estimate,
  estimateSchema,
  type UpdateEstimateRequest,
  updateEstimateRequestSchema,
} from './estimates.schemas.js';
import { EstimatesService } from './estimates.service.js';
import { ImageEstimatesService } from './image-estimates.service.js';

@Controller('estimates')
export class EstimatesController {
  constructor(
    @Inject(CONFIG) private readonly config: Config,
    private readonly estimatesService: EstimatesService,
    private readonly imageEstimatesService: ImageEstimatesService,
  ) {}

  @Post()
  @UseInterceptors(FileInterceptor('image'))
  @ApiConsumes('multipart/form-data')
  @ApiCreatedResponse({ standardSchema: createEstimateResponseSchema })
  async createEstimate(
    @UserId() userId: string,
    @Body({ schema: createEstimateRequestSchema }) { kind, text }: CreateEstimateRequest,
    @UploadedFile() image?: Express.Multer.File,
  ): Promise<CreateEstimateResponse> {
    if (kind === 'text') {
      if (text === undefined) throw new ValidationError({ text: 'required' });
      if (text.length > this.config.ESTIMATE_MAX_TEXT_LENGTH) {
        throw new ValidationError({ text: 'too_big' });
      }
      return { id: await this.estimatesService.createTextEstimate(userId, text) };
    }
    if (!image) throw new ValidationError({ image: 'required' });
    return { id: await this.imageEstimatesService.createEstimate(userId, kind, image.buffer) };
  }

  @Get(':id')
  @ApiOkResponse({ standardSchema: estimateSchema })
  getEstimate(
    @UserId() userId: string,
    @Param('id', { schema: idSchema }) id: string,
  ): Promise<Estimate> {
    return this.estimatesService.getEstimate(userId, id);
  }

  @Patch(':id')
  @ApiOkResponse({ standardSchema: estimateSchema })
  updateEstimate(
    @UserId() userId: string,
    @Param('id', { schema: idSchema }) id: string,
    @Body({ schema: updateEstimateRequestSchema }) body: UpdateEstimateRequest,
  ): Promise<Estimate> {
    return this.estimatesService.updateEstimate(userId, id, body);
  }
}
