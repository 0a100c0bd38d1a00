import babel from '@rolldown/plugin-babel';
import react from '@vitejs/plugin-react';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vite';
import { VitePWA } from 'vite-plugin-pwa';

const here = (path: string): string =>
  fileURLToPath(new URL(path, import.meta.url));

const sqliteWasm = createRequire(import.meta.url).resolve(
  '@sqlite.org/sqlite-wasm/sqlite3.wasm',
);

const extensions = [
  '.web.tsx',
  '.web.ts',
  '.web.js',
  '.tsx',
  '.ts',
  '.mjs',
  '.js',
  '.json',
];

// Without this plugin, an animation never learns which values it depends on.
const worklets = {
  preset: () => ({ plugins: ['react-native-worklets/plugin'] }),
  rolldown: { filter: { code: /react-native-reanimated/ } },
};

// Every start needs one of them, and apart they would be some thirty small files.
const homeScreens = { name: 'home', test: /(Pipeline|MySchedule)Screen/ };

const offlineCopy = VitePWA({
  injectRegister: false,
  manifest: {
    name: 'Vanbook',
    short_name: 'Vanbook',
    description: 'Every job, from first call to paid.',
    theme_color: '#FFFFFF',
    icons: [{ src: 'icon.png', sizes: '512x512', type: 'image/png' }],
  },
  workbox: {
    globPatterns: ['**/*.{html,css,js,mjs,wasm,woff2,ttf,svg}'],
    maximumFileSizeToCacheInBytes: 8_000_000,
    inlineWorkboxRuntime: true,
    skipWaiting: true,
    clientsClaim: true,
  },
});

export default defineConfig(({ mode }) => ({
  root: here('web'),
  base: '/app/',
  plugins: [react(), babel({ presets: [worklets] }), offlineCopy],
  define: { global: 'globalThis', __DEV__: mode === 'development' },
  resolve: {
    extensions,
    alias: [
      { find: /^react-native$/, replacement: 'react-native-web' },
      {
        find: /^@sqlite\.org\/sqlite-wasm\/sqlite3\.wasm$/,
        replacement: `${sqliteWasm}?url`,
      },
    ],
  },
  worker: { format: 'es' },
  build: {
    outDir: process.env.VANBOOK_WEB_DIR ?? here('../dist/web'),
    emptyOutDir: true,
    reportCompressedSize: false,
    chunkSizeWarningLimit: 2500,
    rolldownOptions: { output: { codeSplitting: { groups: [homeScreens] } } },
  },
}));
