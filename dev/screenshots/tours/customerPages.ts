import { CustomerLinks } from '../../../server/src/documents/CustomerLinks.ts';
import type { SampleFirm } from '../../sample/generateFirm.ts';
import type { Studio } from '../Studio.ts';

/** What the firm's customers are sent. */
export async function tourCustomerPages(
  studio: Studio,
  { businessId, jobs, logins }: SampleFirm,
): Promise<void> {
  const { server } = studio.rig;
  const links = server.app.get(CustomerLinks);
  const office = await server.signIn(logins.owner.email);
  const { businesses, payments } = await office.sync();
  const quote = ({ quoteId }: { quoteId: string }): string =>
    links.urlOf(businessId, 'quote', quoteId);
  const invoice = ({ invoiceId }: { invoiceId: string }): string =>
    links.urlOf(businessId, 'invoice', invoiceId);
  const papers = {
    quote: quote(jobs.sentQuote),
    'quote-with-survey': quote(jobs.today),
    invoice: invoice(jobs.partPaid),
    receipt: links.urlOf(businessId, 'receipt', payments[0]?.id ?? ''),
  };

  await studio.shoot(studio.sitter(), 'public', {
    quote: [papers.quote],
    'quote-accepted': [papers['quote-with-survey']],
    'quote-expired': [quote(jobs.expiredQuote)],
    invoice: [papers.invoice],
    'invoice-void': [invoice(jobs.voidInvoice)],
    receipt: [papers.receipt],
    'wrong-link': [`${server.url}/view/quote/wrong`],
    'enquiry-form': [`${server.url}/intake?key=${businesses[0]?.intakeKey}`],
  });
  for (const [name, url] of Object.entries(papers))
    await studio.shootPdf(`pdf-${name}`, `${url}/pdf`);
}
