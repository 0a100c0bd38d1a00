// The GSM 03.38 alphabet. One character outside it sends the whole text as UCS-2, in which far fewer fit.
const BASIC =
  '@£$¥èéùìòÇ\nØø\rÅåΔ_ΦΓΛΩΠΨΣΘΞÆæßÉ !"#¤%&\'()*+,-./0123456789:;<=>?' +
  '¡ABCDEFGHIJKLMNOPQRSTUVWXYZÄÖÑÜ§¿abcdefghijklmnopqrstuvwxyzäöñüà';
const COUNTED_TWICE = '\f^{}\\[~]|€';

const ROOM = {
  gsm: { single: 160, part: 153 },
  unicode: { single: 70, part: 67 },
};

interface SmsLength {
  characters: number;
  /** How many texts the carrier charges for. */
  parts: number;
  /** The characters that are outside the SMS alphabet. */
  unusual: string[];
}

export function smsLength(text: string): SmsLength {
  const letters = [...text];
  const unusual = [...new Set(letters)].filter(
    letter => !BASIC.includes(letter) && !COUNTED_TWICE.includes(letter),
  );
  const doubled = letters.filter(letter => COUNTED_TWICE.includes(letter));
  const characters = text.length + (unusual.length ? 0 : doubled.length);
  const { single, part } = unusual.length ? ROOM.unicode : ROOM.gsm;
  const parts = characters <= single ? 1 : Math.ceil(characters / part);
  return { characters, parts, unusual };
}
