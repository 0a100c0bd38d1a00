import { createReadStream } from 'node:fs';
import {
  Controller,
  Get,
  NotFoundException,
  Param,
  Res,
  StreamableFile,
} from '@nestjs/common';
import { SCRIPT_FONT_NAMES } from '@vanbook/core/documents/pdf/typesetting';
import type { FastifyReply } from 'fastify';
import { Public } from '../auth/Caller.ts';
import { fontFile } from './fontFiles.ts';

/** A browser makes its own PDFs, and fetches a script's font the first time that it meets the script. */
@Public()
@Controller('pdf-fonts')
export class FontsController {
  @Get(':name')
  font(
    @Param('name') name: string,
    @Res({ passthrough: true }) reply: FastifyReply,
  ): StreamableFile {
    const font = SCRIPT_FONT_NAMES.find(known => known === name);
    if (!font) throw new NotFoundException();
    reply.header('cache-control', 'public, max-age=31536000');
    return new StreamableFile(createReadStream(fontFile(font)));
  }
}
