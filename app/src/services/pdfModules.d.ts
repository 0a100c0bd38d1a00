declare module 'pdfmake/build/standard-fonts/Helvetica' {
  const container: Parameters<typeof import('pdfmake').addFontContainer>[0];
  export = container;
}
