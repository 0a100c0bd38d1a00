import type { FastifyReply } from 'fastify';

/** A public page runs no script and loads nothing. */
const POLICY =
  "default-src 'none'; style-src 'unsafe-inline'; img-src data:; form-action 'self'; base-uri 'none'";

const send = (
  reply: FastifyReply,
  status: number,
  page: string,
  policy: string,
): FastifyReply =>
  reply
    .status(status)
    .type('text/html; charset=utf-8')
    .header('content-security-policy', policy)
    .send(page);

/** For one customer's eyes. */
export const sendPage = (
  reply: FastifyReply,
  status: number,
  page: string,
): FastifyReply =>
  send(
    reply.header('x-robots-tag', 'noindex'),
    status,
    page,
    `${POLICY}; frame-ancestors 'none'`,
  );

/** For a page that the firm may show in a frame on its own site. */
export const sendFrameablePage = (
  reply: FastifyReply,
  status: number,
  page: string,
): FastifyReply =>
  send(reply.removeHeader('x-frame-options'), status, page, POLICY);
