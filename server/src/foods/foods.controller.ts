import { Controller, Get, Param, Query } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import { BOUNDS, type Food } from '@tanjir/food-core';
import { z } from 'zod';
import { foodSchema } from '../schemas/food.schemas.js';
import { createTextSchema } from '../schemas/primitive.schemas.js';
import { FoodsService, MAX_RESULT_COUNT } from './foods.service.js';

const searchTextSchema = createTextSchema(BOUNDS.searchTextLength);

@Controller('foods')
export class FoodsController {
  constructor(private readonly foodsService: FoodsService) {}

  @Get('barcode/:code')
  @ApiOkResponse({
    standardSchema: foodSchema,
    description: 'The product. An unknown `code` is 404; one without 8, 12 or 13 digits is 422.',
  })
  getFoodByBarcode(@Param('code') code: string): Promise<Food> {
    return this.foodsService.getFoodByBarcode(code);
  }

  @Get('search')
  @ApiOkResponse({
    standardSchema: z.array(foodSchema).max(MAX_RESULT_COUNT),
    description: 'The products that match every word of `q`, those of the region first.',
  })
  searchFoods(@Query('q', { schema: searchTextSchema }) text: string): Promise<Food[]> {
    return this.foodsService.searchFoods(text);
  }
}
