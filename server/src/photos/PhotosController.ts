import {
  Controller,
  Get,
  Param,
  Post,
  Req,
  StreamableFile,
} from '@nestjs/common';
import { notFound } from '@vanbook/core/engine/Refusal';
import * as field from '@vanbook/core/records/fields';
import type { FastifyRequest } from 'fastify';
import { Caller, type MemberCaller } from '../auth/Caller.ts';
import { Photos } from './Photos.ts';
import { readUpload } from './readUpload.ts';

@Controller('photos')
export class PhotosController {
  constructor(private readonly photos: Photos) {}

  @Post()
  async add(
    @Caller() caller: MemberCaller,
    @Req() request: FastifyRequest,
  ): Promise<{ id: string }> {
    const upload = await readUpload(request);
    await this.photos.add(caller, upload);
    return { id: upload.id };
  }

  @Get(':id')
  async show(
    @Caller() caller: MemberCaller,
    @Param('id') given: string,
  ): Promise<StreamableFile> {
    const id = field.id.safeParse(given).data;
    if (!id) throw notFound('photos');
    return new StreamableFile(await this.photos.jpegOf(caller, id), {
      type: 'image/jpeg',
    });
  }
}
