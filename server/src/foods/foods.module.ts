import { Module } from '@nestjs/common';
import { FoodsController } from './foods.controller.js';
import { FoodsService } from './foods.service.js';
import { ProductsRepository } from './products.repository.js';

@Module({
  controllers: [FoodsController],
  providers: [FoodsService, ProductsRepository],
})
export class FoodsModule {}
