import { Logger } from '@nestjs/common';
import { NestFactory } from '@nestjs/core';
import type { NestExpressApplication } from '@nestjs/platform-express';
import { AppModule } from './app.module.js';
import { loadConfig } from './config/config.js';
import { APP_OPTIONS, configureApp } from './http/configure-app.js';

const { PORT, HOST } = loadConfig();
const app = await NestFactory.create<NestExpressApplication>(AppModule, APP_OPTIONS);
configureApp(app);
app.enableShutdownHooks();
await app.listen(PORT, HOST);
new Logger('Api').log(`Listening on ${await app.getUrl()}`);
