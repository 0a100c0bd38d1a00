import {
  Catch,
  type ArgumentsHost,
  type ExceptionFilter,
} from '@nestjs/common';
import { html } from '@vanbook/core/documents/html';
import { publicPage } from '@vanbook/core/documents/publicPage';
import { Refusal } from '@vanbook/core/engine/Refusal';
import { sendPage } from '../http/sendPage.ts';

/** A customer is never shown JSON. A wrong link and a deleted document look the same. */
@Catch(Refusal)
export class RefusalPage implements ExceptionFilter {
  catch({ status, message }: Refusal, host: ArgumentsHost): void {
    const [title, advice] =
      status === 404
        ? [
            'This link does not work',
            'Check that you have the whole link from your email, or ask the sender for a new one.',
          ]
        : ['That did not work', message];
    const body = html`<section class="card">
      <h1>${title}</h1>
      <p>${advice}</p>
    </section>`;
    sendPage(
      host.switchToHttp().getResponse(),
      status,
      publicPage({ title, body, narrow: true }),
    );
  }
}
