import type { ApiArgs, SessionGrant } from '@attendance/contract';
import type { Authenticator } from '../api/apiClient';
import { createApiClient } from '../api/apiClient';
import { ApiError, hasErrorCode } from '../api/apiError';
import type { SendRequest } from '../api/transport';
import { readJson, writeJson } from '../platform/jsonStorage';
import type { Platform } from '../platform/platform';
import { applyAccount, createSessionStore, SIGNED_OUT_STATE, type SessionState } from './sessionStore';
import { CACHE_KEY_PREFIX, getCacheKeyPrefix, PENDING_SIGN_OUT_KEY, SESSION_KEY } from './storageKeys';

const TOKEN_LOCK_NAME = 'refreshToken';

type SessionPlatform = Pick<
  Platform,
  'storage' | 'refreshTokens' | 'deviceName' | 'runExclusively' | 'sessionChannel' | 'deleteUserData'
>;

/** Owns the tokens and the signed-in account. Only the server's refusal, never its absence, ends it. */
export class Session implements Authenticator {
  readonly store = createSessionStore();
  private readonly platform: SessionPlatform;
  private readonly sendRequest: SendRequest;
  private accessToken: string | null = null;
  private pendingRefresh: Promise<void> | null = null;

  constructor(platform: SessionPlatform, sendRequest: SendRequest) {
    this.platform = platform;
    this.sendRequest = sendRequest;
  }

  async restore(): Promise<void> {
    const { storage, sessionChannel } = this.platform;
    sessionChannel?.subscribeToUserId((userId) => {
      if (userId !== this.getUserId()) {
        this.clearLocalSession().catch(console.warn);
      }
    });
    this.store.setState((await readJson<SessionState>(storage, SESSION_KEY)) ?? SIGNED_OUT_STATE);
    this.store.subscribe((state) => {
      if (state.account) {
        writeJson(storage, SESSION_KEY, { ...state, preview: null }).catch(console.warn);
      }
    });
  }

  signIn(credentials: ApiArgs<'signIn'>): Promise<void> {
    return this.startSession((device) => this.sendRequest('signIn', { ...credentials, ...device }));
  }

  register(registration: ApiArgs<'register'>): Promise<void> {
    return this.startSession((device) => this.sendRequest('register', { ...registration, ...device }));
  }

  /** Works offline: a stored flag blocks refreshes until the server has revoked the session. */
  async signOut(): Promise<void> {
    this.platform.sessionChannel?.publishUserId(null);
    await this.clearLocalSession();
    await writeJson(this.platform.storage, PENDING_SIGN_OUT_KEY, true);
    this.completePendingSignOut().catch(() => undefined);
  }

  completePendingSignOut(): Promise<void> {
    return this.platform.runExclusively(TOKEN_LOCK_NAME, () => this.sendPendingSignOut());
  }

  selectMembership(membershipId: string): void {
    this.store.setState({ membershipId, preview: null });
  }

  setPreview(preview: SessionState['preview']): void {
    this.store.setState({ preview });
  }

  /** Fetches the account again and, if `membershipId` is given, switches to that membership. */
  async reloadAccount(membershipId?: string): Promise<void> {
    const caller = { userId: this.getUserId(), membershipId: null, previewGuardianId: null };
    const account = await createApiClient(this.sendRequest, this)('getAccount', {}, { caller });
    if (account.id === this.getUserId()) {
      this.store.setState((state) =>
        applyAccount(membershipId ? { ...state, membershipId, preview: null } : state, account),
      );
    }
  }

  async getAccessToken(userId: string | null): Promise<string> {
    if (!this.accessToken && this.getUserId() !== null) {
      this.pendingRefresh ??= this.platform
        .runExclusively(TOKEN_LOCK_NAME, () => this.refreshTokens())
        .finally(() => (this.pendingRefresh = null));
      await this.pendingRefresh;
    }
    if (!this.accessToken || userId !== this.getUserId()) {
      throw new ApiError('unauthenticated', 401);
    }
    return this.accessToken;
  }

  discardAccessToken(token: string): void {
    if (this.accessToken === token) {
      this.accessToken = null;
    }
  }

  private getUserId(): string | null {
    return this.store.getState().account?.id ?? null;
  }

  private async startSession(
    requestGrant: (
      device: Pick<ApiArgs<'signIn'>, 'deviceName' | 'refreshTransport'>,
    ) => Promise<SessionGrant>,
  ): Promise<void> {
    const { deviceName, refreshTokens, sessionChannel } = this.platform;
    // Without the lock, a late reply to an earlier refresh or sign-out would replace the new token.
    await this.platform.runExclusively(TOKEN_LOCK_NAME, async () => {
      await this.sendPendingSignOut();
      const grant = await requestGrant({ deviceName, refreshTransport: refreshTokens.transport });
      await refreshTokens.write(grant.refreshToken);
      sessionChannel?.publishUserId(grant.account.id);
      this.applyGrant(grant);
      await this.deleteOtherUsersCaches(grant.account.id);
    });
  }

  /** The caller holds the token lock. */
  private async sendPendingSignOut(): Promise<void> {
    const { storage, refreshTokens } = this.platform;
    if (await storage.getItem(PENDING_SIGN_OUT_KEY)) {
      await this.sendRequest('signOut', { refreshToken: await refreshTokens.read() });
      await refreshTokens.write(null);
      await storage.removeItem(PENDING_SIGN_OUT_KEY);
    }
  }

  private applyGrant({ accessToken, account }: SessionGrant): void {
    this.accessToken = accessToken;
    this.store.setState((state) => applyAccount(state, account));
  }

  private async requestRefresh(): Promise<SessionGrant | null> {
    const { storage, refreshTokens } = this.platform;
    if (await storage.getItem(PENDING_SIGN_OUT_KEY)) {
      return null;
    }
    try {
      const grant = await this.sendRequest('refreshSession', { refreshToken: await refreshTokens.read() });
      await refreshTokens.write(grant.refreshToken);
      return grant;
    } catch (error) {
      if (hasErrorCode(error, 'unauthenticated')) {
        return null;
      }
      throw error;
    }
  }

  private async refreshTokens(): Promise<void> {
    const grant = await this.requestRefresh();
    // Meanwhile the user may have signed out, or another tab may have signed in as someone else.
    if (grant && grant.account.id === this.getUserId()) {
      this.applyGrant(grant);
    } else {
      await this.clearLocalSession();
    }
  }

  private async clearLocalSession(): Promise<void> {
    const { storage } = this.platform;
    const userId = this.getUserId();
    this.accessToken = null;
    this.store.setState(SIGNED_OUT_STATE);
    if (userId === null) {
      return;
    }
    const storedSession = await readJson<SessionState>(storage, SESSION_KEY);
    if (storedSession?.account?.id === userId) {
      await storage.removeItem(SESSION_KEY);
    }
    await this.deleteStoredItems((key) => key.startsWith(getCacheKeyPrefix(userId)));
    await this.platform.deleteUserData?.().catch(console.warn);
  }

  /** Another user's cache remains when their sign-out was interrupted, or a sign-in replaced their session. */
  private deleteOtherUsersCaches(userId: string): Promise<void> {
    return this.deleteStoredItems(
      (key) => key.startsWith(CACHE_KEY_PREFIX) && !key.startsWith(getCacheKeyPrefix(userId)),
    );
  }

  private async deleteStoredItems(matchesKey: (key: string) => boolean): Promise<void> {
    const { storage } = this.platform;
    const keys = (await storage.getAllKeys()).filter(matchesKey);
    await Promise.all(keys.map((key) => storage.removeItem(key)));
  }
}
