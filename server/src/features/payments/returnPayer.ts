import { APP_LINK_PREFIX, type ApiArgs, type FileContent } from '@attendance/contract';
import type { FastifyReply } from 'fastify';
import type { Services } from '../../core/services';
import { isValidAutopayHash } from './adapters/autopayMessages';
import { findOrder, type Order } from './orders';

const LINK_LABELS = { pl: 'Wróć do aplikacji', en: 'Return to the app' };

function redirectTo(reply: FastifyReply, url: string): FileContent {
  void reply.status(303).header('location', url);
  return { contentType: 'text/plain', bytes: Buffer.from(url) };
}

/** Some browsers open an app's scheme only on a tap, so the page has a link as well as the refresh. */
function renderAppLinkPage(url: string, language: Order['language']): FileContent {
  const html = `<!doctype html>
<html lang="${language}">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light dark">
<meta http-equiv="refresh" content="0; url=${url}">
<title>${LINK_LABELS[language]}</title>
<style>
  body { display: grid; place-items: center; min-height: 90vh; font: 600 17px system-ui }
  a { padding: 16px 32px; border-radius: 12px; background: #3b4fd0; color: #fff; text-decoration: none }
</style>
<main><a href="${url}">${LINK_LABELS[language]}</a></main>`;
  return { contentType: 'text/html; charset=utf-8', bytes: Buffer.from(html) };
}

/** A return never settles a payment. Without a recognised order it leads to the app's first screen. */
function sendPayerToApp({ settings }: Services, order: Order | undefined, reply: FastifyReply): FileContent {
  if (!order) {
    return redirectTo(reply, settings.appUrl);
  }
  const path = `payment-status/${order.paymentId}`;
  return order.returnTarget === 'app'
    ? renderAppLinkPage(APP_LINK_PREFIX + path, order.language)
    : redirectTo(reply, `${settings.appUrl}/${path}`);
}

export async function returnFromPayu(
  services: Services,
  query: ApiArgs<'returnFromPayu'>,
  reply: FastifyReply,
): Promise<FileContent> {
  const order = await findOrder(services, query.order);
  if (order && query.error) {
    await services.unscopedDb
      .updateTable('paymentOrders')
      .set({ hasReturnError: true })
      .where('id', '=', order.id)
      .execute();
  }
  return sendPayerToApp(services, order, reply);
}

export async function returnFromAutopay(
  services: Services,
  query: ApiArgs<'returnFromAutopay'>,
  reply: FastifyReply,
): Promise<FileContent> {
  const order = await findOrder(services, query.OrderID);
  const isSigned = order?.accounts.some(
    ({ operator, keys }) =>
      operator === 'autopay' && isValidAutopayHash(query.Hash, [query.ServiceID, query.OrderID], keys),
  );
  return sendPayerToApp(services, isSigned ? order : undefined, reply);
}
