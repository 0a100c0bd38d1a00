import { Module } from '@nestjs/common';
import { Settings } from '../config/Settings.ts';
import { PhotoFiles } from './PhotoFiles.ts';
import { Photos } from './Photos.ts';
import { PhotosController } from './PhotosController.ts';
import { PhotoSweep } from './PhotoSweep.ts';

@Module({
  controllers: [PhotosController],
  providers: [
    Photos,
    PhotoSweep,
    {
      provide: PhotoFiles,
      useFactory: settings => new PhotoFiles(settings),
      inject: [Settings],
    },
  ],
})
export class PhotosModule {}
