import { Controller, Get } from '@nestjs/common';
import { Public } from '../auth/Caller.ts';
import { Settings } from '../config/Settings.ts';
import { describeApi } from './describeApi.ts';

@Controller()
export class OpenApiController {
  private document?: object;

  constructor(private readonly settings: Settings) {}

  @Public()
  @Get('openapi.json')
  describe(): object {
    return (this.document ??= describeApi(this.settings.publicUrl));
  }
}
