import { createRequire } from 'node:module';
import { join } from 'node:path';
import type { PdfFont } from '@vanbook/core/documents/pdf/toPdfDefinition';

const { resolve } = createRequire(import.meta.url);

export function fontFile(font: PdfFont): string {
  switch (font) {
    case 'inter':
      return resolve(
        '@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf',
      );
    case 'interBold':
      return resolve(
        '@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf',
      );
    case 'emoji':
      return resolve(
        '@expo-google-fonts/noto-emoji/400Regular/NotoEmoji_400Regular.ttf',
      );
    case 'hangul':
      return resolve(
        '@expo-google-fonts/nanum-gothic/400Regular/NanumGothic_400Regular.ttf',
      );
    case 'han':
      // The package documents its fonts folder, but exports only its index.
      return join(
        resolve('@embedpdf/fonts-sc'),
        '../../fonts/NotoSansHans-Regular.otf',
      );
    default:
      return resolve(
        `@fontsource/noto-sans-${font}/files/noto-sans-${font}-${font}-400-normal.woff`,
      );
  }
}
