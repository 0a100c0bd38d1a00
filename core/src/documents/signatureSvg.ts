import { SIGNATURE_BOX } from '../rules/signature.ts';
import { html, type Html } from './html.ts';
import { INK } from './printable.ts';

export const signatureSvg = (path = ''): Html =>
  html`<svg
    xmlns="http://www.w3.org/2000/svg"
    viewBox="0 0 ${SIGNATURE_BOX.width} ${SIGNATURE_BOX.height}"
  >
    <path
      d="${path}"
      fill="none"
      stroke="${INK.text}"
      stroke-width="3"
      stroke-linecap="round"
      stroke-linejoin="round"
    />
  </svg>`;
