import { AxiosError, type AxiosRequestConfig, create as createAxios } from 'axios';
import type { Random } from './Random';
import type { ServerAccount } from './ServerAccount';

const LOST_REQUEST_PROBABILITY = 0.05;
const DUPLICATE_REQUEST_PROBABILITY = 0.1;
const LOST_RESPONSE_PROBABILITY = 0.15;

/** One client's unreliable connection to the server. */
export class Network {
  readonly http = createAxios({ adapter: (config) => this.transmitRequest(config) });
  isOnline = true;
  areFaultsEnabled = true;
  /** Runs after the server has answered a request and before the client gets the response. */
  onResponseInFlight: (() => Promise<void>) | undefined;
  private readonly sentPushes: AxiosRequestConfig[] = [];

  constructor(
    private readonly account: ServerAccount,
    private readonly random: Random,
  ) {}

  /** Delivers an earlier push again, as a delayed duplicate. */
  async replayPush() {
    const config = this.random.drawItem(this.sentPushes);
    if (config) await this.account.sendRequest(config);
  }

  private drawFault(probability: number): boolean {
    return this.areFaultsEnabled && this.random.drawBoolean(probability);
  }

  private async transmitRequest(config: AxiosRequestConfig) {
    if (!this.isOnline) throw new AxiosError('The client is offline.');
    if (config.method === 'post') this.sentPushes.push(config);
    if (this.drawFault(LOST_REQUEST_PROBABILITY)) throw new AxiosError('The request was lost.');
    if (this.drawFault(DUPLICATE_REQUEST_PROBABILITY)) await this.account.sendRequest(config);
    const response = await this.account.sendRequest(config);
    await this.onResponseInFlight?.();
    if (this.drawFault(LOST_RESPONSE_PROBABILITY)) throw new AxiosError('The response was lost.');
    return response;
  }
}
