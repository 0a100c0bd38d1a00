import sharp from 'sharp';

export const PHOTO_SIZE = { width: 1200, height: 900 };

const carton = (
  x: number,
  y: number,
  width: number,
  height: number,
): string => `
  <rect x="${x}" y="${y}" width="${width}" height="${height}" fill="#c8975a" stroke="#9c6f38"/>
  <rect x="${x + width / 2 - 4}" y="${y}" width="8" height="${height / 3}" fill="#ead9b5"/>
  <rect x="${x + 6}" y="${y + height - 17}" width="20" height="11" fill="#fff"/>`;

const ROOM = `
  <rect width="400" height="300" fill="#ece6da"/><rect y="215" width="400" height="85" fill="#a9774a"/>
  <rect y="207" width="400" height="9" fill="#fff"/>
  <path d="M60 216 10 300M150 216l-20 84M240 216l15 84M330 216l50 84" stroke="#8c5f37"/>`;

const SCENES = {
  cartons: `${ROOM}
    <rect x="255" y="40" width="105" height="110" fill="#bfe0f5" stroke="#fff" stroke-width="7"/>
    <path d="M307 40v110M255 95h105" stroke="#fff" stroke-width="4"/>
    ${carton(40, 185, 85, 70)}${carton(128, 195, 75, 60)}${carton(52, 128, 66, 57)}${carton(132, 150, 58, 45)}${carton(240, 205, 90, 65)}`,
  sofa: `${ROOM}
    <rect x="150" y="35" width="100" height="65" fill="#e9b872" stroke="#4b3a2a" stroke-width="4"/>
    <path d="m152 98 30-38 22 24 14-12 30 26z" fill="#5b7f62"/>
    <rect x="80" y="135" width="240" height="85" rx="16" fill="#3f6673"/><rect x="90" y="190" width="220" height="52" rx="8" fill="#527f8e"/>
    <rect x="60" y="170" width="36" height="76" rx="14" fill="#365863"/><rect x="304" y="170" width="36" height="76" rx="14" fill="#365863"/>
    <path d="M200 138v102" stroke="#365863" stroke-width="2"/>`,
  truck: `
    <rect width="400" height="300" fill="#bfe0f5"/><circle cx="25" cy="150" r="70" fill="#6c9a63"/><circle cx="385" cy="135" r="65" fill="#9d8ad0"/>
    <rect y="220" width="400" height="80" fill="#6b7280"/><path d="M100 235h38v42h-38zM262 235h38v42h-38z" fill="#1f2937"/>
    <rect x="85" y="30" width="230" height="210" rx="5" fill="#39404d" stroke="#f3f4f6" stroke-width="12"/>
    <rect x="250" y="62" width="52" height="172" rx="9" fill="#5877a8"/>
    ${carton(96, 174, 74, 60)}${carton(172, 174, 74, 60)}${carton(96, 120, 68, 54)}${carton(166, 126, 76, 48)}${carton(104, 76, 56, 44)}
    <path d="M91 150h218" stroke="#f97316" stroke-width="5"/><path d="M150 240h100l30 60H120z" fill="#c4c9d1"/>`,
  scratch: `
    <rect width="400" height="300" fill="#7a4a28"/>
    <path d="M0 40q120 25 400-5M0 95q200-25 400 12M0 160q150 28 400-8M0 225q220-22 400 10M0 275q130 14 400-6" fill="none" stroke="#65391c" stroke-width="5"/>
    <path d="m125 178 62-32 24-4 66-34M160 172l58-24" fill="none" stroke="#e5c9a3" stroke-width="2.5"/>
    <rect x="110" y="205" width="190" height="20" fill="#facc15"/><path d="M115 210h180" stroke="#111" stroke-width="10" stroke-dasharray="1 9"/>`,
};
export type Scene = keyof typeof SCENES;

const drawing = (
  viewBox: string,
  { width, height }: typeof PHOTO_SIZE,
  shapes: string,
): ReturnType<typeof sharp> =>
  sharp(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${viewBox}" width="${width}" height="${height}">${shapes}</svg>`,
    ),
  );

export const drawPhoto = (scene: Scene): Promise<Buffer> =>
  drawing('0 0 400 300', PHOTO_SIZE, SCENES[scene])
    .jpeg({ quality: 70 })
    .toBuffer();

/** A bridge over water, as a data URI. */
export async function drawLogo(): Promise<string> {
  const shapes = `
    <rect width="96" height="96" rx="20" fill="#12355b"/>
    <g fill="none" stroke-linecap="round">
      <path d="M16 58q32-60 64 0M12 58h72M32 58V36M48 58V28M64 58V36" stroke="#fff" stroke-width="4"/>
      <path d="M18 73q7.500-7 15 0t15 0 15 0 15 0" stroke="#f6b93b" stroke-width="4"/>
    </g>`;
  const png = await drawing('0 0 96 96', { width: 288, height: 288 }, shapes)
    .png()
    .toBuffer();
  return `data:image/png;base64,${png.toString('base64')}`;
}

export const SIGNATURE =
  'M60 150 Q90 20 115 60 Q130 100 95 150 Q150 70 170 120 Q180 150 205 105 Q220 80 230 125 Q245 150 270 100 M310 145 Q335 25 355 55 Q365 90 330 115 Q380 150 400 105 Q415 85 425 125 Q445 145 470 100 Q490 130 545 95 M90 172 L500 155';
