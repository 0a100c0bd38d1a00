import { extname } from 'node:path';
import { Controller, Get, Param, Redirect, Res } from '@nestjs/common';
import type { FastifyReply } from 'fastify';
import { Public } from '../auth/Caller.ts';

@Public()
@Controller()
export class WebAppController {
  @Get(['', 'app'])
  @Redirect('/app/')
  home(): void {}

  /** Any address that does not name a file is a screen, which the app finds for itself. */
  @Get('app/*')
  file(@Param('*') path: string, @Res() reply: FastifyReply): FastifyReply {
    // Vite puts a hash of each asset's contents in its name.
    const named = path.startsWith('assets/');
    return reply.sendFile(extname(path) ? path : 'index.html', {
      immutable: named,
      maxAge: named ? '1y' : 0,
    });
  }
}
