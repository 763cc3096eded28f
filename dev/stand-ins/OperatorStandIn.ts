import fastifyFormbody from '@fastify/formbody';
import fastify, { type FastifyInstance, type FastifyReply } from 'fastify';
import type { OperatorEnvironment } from './operatorKeys';
import { OUTCOME_LABELS, renderPayPage, type PaymentOutcome } from './payPage';

const RESEND_INTERVAL_MS = 5000;
const MAX_RESEND_COUNT = 20;

export type OperatorFault = 'outage' | 'timeout' | 'malformedResponse' | 'emptyResponse';

export interface StandInOrder {
  /** The operator's id of the order. It is the last segment of the pay page's URL. */
  reference: string;
  environment: OperatorEnvironment;
  description: string;
  /** In grosze. */
  amount: number;
}

export interface OperatorNotification {
  url: string;
  headers: Record<string, string>;
  body: string;
}

export interface NotificationResponse {
  status: number;
  text: string;
}

/** What the PayU and Autopay stand-ins share: the loopback server, faults, the pay page and delivery. */
export abstract class OperatorStandIn<Order extends StandInOrder> {
  readonly orders = new Map<string, Order>();
  /** While set, every API call fails in this way. Pay pages and notifications keep working. */
  fault: OperatorFault | null = null;
  onApiRequest?: () => void;
  private url = '';
  private readonly app = fastify({ forceCloseConnections: true });
  private readonly resendTimers = new Set<NodeJS.Timeout>();

  /** Notifications are sent only to addresses under `merchantUrl`. */
  constructor(
    private readonly operatorName: string,
    protected readonly merchantUrl: string,
  ) {}

  protected abstract registerApi(api: FastifyInstance, environment: OperatorEnvironment): void;
  protected abstract isPayable(order: Order): boolean;
  protected abstract applyOutcome(order: Order, outcome: PaymentOutcome, time: Date): void;
  protected abstract isAcknowledged(order: Order, response: NotificationResponse): boolean;
  abstract buildNotification(order: Order): OperatorNotification;
  abstract buildReturnUrl(order: Order): string;

  async start(): Promise<this> {
    await this.app.register(fastifyFormbody);
    for (const environment of ['sandbox', 'production'] as const) {
      await this.app.register(
        async (api) => {
          api.addHook('onRequest', (_request, reply, done) => {
            this.onApiRequest?.();
            return this.fault ? this.sendFault(reply) : done();
          });
          this.registerApi(api, environment);
        },
        { prefix: `/${environment}` },
      );
    }
    this.registerPayPage();
    this.url = await this.app.listen({ host: '127.0.0.1', port: 0 });
    return this;
  }

  async close(): Promise<void> {
    this.resendTimers.forEach(clearTimeout);
    await this.app.close();
  }

  getApiUrl(environment: OperatorEnvironment): string {
    return `${this.url}/${environment}`;
  }

  getOrder(payPageUrl: string): Order {
    const order = this.orders.get(payPageUrl.replace(`${this.url}/pay/`, ''));
    if (!order) {
      throw new Error(`${this.operatorName} stand-in has no order at ${payPageUrl}`);
    }
    return order;
  }

  /** Does what the pay page's button for `outcome` does. It has no effect on a closed order. */
  async submitOutcome(order: Order, outcome: PaymentOutcome, time = new Date()): Promise<void> {
    if (!this.isPayable(order)) {
      return;
    }
    this.applyOutcome(order, outcome, time);
    if (outcome === 'succeed' || outcome === 'fail') {
      await this.notifyMerchant(order);
    }
  }

  async sendNotification({ url, headers, body }: OperatorNotification): Promise<NotificationResponse> {
    if (!url.startsWith(`${this.merchantUrl}/`)) {
      throw new Error(`Notification URL ${url} is not under ${this.merchantUrl}`);
    }
    const response = await fetch(url, { method: 'POST', headers, body, redirect: 'manual' });
    return { status: response.status, text: await response.text() };
  }

  /** Stores `order` and returns the URL of its pay page. */
  protected addOrder(order: Order): string {
    this.orders.set(order.reference, order);
    return `${this.url}/pay/${order.reference}`;
  }

  /** Sends the newest status of `order`, and resends it in the background until it is acknowledged. */
  protected async notifyMerchant(order: Order, resendCount = 0): Promise<void> {
    const response = await this.sendNotification(this.buildNotification(order)).catch(() => null);
    const isAcknowledged = response !== null && this.isAcknowledged(order, response);
    if (!isAcknowledged && resendCount < MAX_RESEND_COUNT && this.app.server.listening) {
      this.resendTimers.add(
        setTimeout(() => this.notifyMerchant(order, resendCount + 1), RESEND_INTERVAL_MS),
      );
    }
  }

  private sendFault(reply: FastifyReply): void {
    switch (this.fault) {
      case 'outage':
        reply.status(502).type('text/html').send('<html><h1>502 Bad Gateway</h1></html>');
        break;
      case 'malformedResponse':
        reply.send({ status: 500 });
        break;
      case 'emptyResponse':
        reply.send();
        break;
      case 'timeout':
        reply.hijack();
    }
  }

  private registerPayPage(): void {
    this.app.route<{ Params: { reference: string }; Body?: { outcome: PaymentOutcome } }>({
      method: ['GET', 'POST'],
      url: '/pay/:reference',
      handler: async ({ params, body }, reply) => {
        const order = this.orders.get(params.reference);
        if (!order) {
          return reply.status(404).send('Unknown order. The stand-in keeps orders in memory only.');
        }
        if (body && Object.hasOwn(OUTCOME_LABELS, body.outcome)) {
          await this.submitOutcome(order, body.outcome);
          return reply.redirect(this.buildReturnUrl(order), 303);
        }
        const page = renderPayPage({
          ...order,
          operatorName: this.operatorName,
          isPayable: this.isPayable(order),
          returnUrl: this.buildReturnUrl(order),
        });
        return reply.type('text/html').header('cache-control', 'no-store').send(page);
      },
    });
  }
}
