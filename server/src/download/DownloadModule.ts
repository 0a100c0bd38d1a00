import { Module } from '@nestjs/common';
import { DownloadController } from './DownloadController.ts';

@Module({ controllers: [DownloadController] })
export class DownloadModule {}
