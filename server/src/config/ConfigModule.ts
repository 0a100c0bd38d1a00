import { Module, type DynamicModule } from '@nestjs/common';
import { Clock } from './Clock.ts';
import { Settings } from './Settings.ts';

@Module({})
export class ConfigModule {
  static of(settings: Settings, clock: Clock): DynamicModule {
    return {
      module: ConfigModule,
      global: true,
      providers: [
        { provide: Settings, useValue: settings },
        { provide: Clock, useValue: clock },
      ],
      exports: [Settings, Clock],
    };
  }
}
