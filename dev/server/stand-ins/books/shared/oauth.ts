import { randomBytes, randomUUID } from 'node:crypto';

/** One press of Allow. */
export interface Grant {
  id: string;
  companyIds: string[];
  scope: string;
  redirectUri: string;
  isRevoked: boolean;
}

interface Secret {
  kind: 'code' | 'access' | 'refresh';
  grantId: string;
  issuedAt: number;
  expiresAt: number;
}

/** Part of a stand-in's kept state. It starts as `{ grants: [], secrets: {} }`. */
export interface OAuthState {
  grants: Grant[];
  secrets: Record<string, Secret>;
}

export interface OAuthRules {
  now: () => Date;
  /** How long each kind lasts. `grace` is for a refresh token that has been replaced. */
  seconds: Record<Secret['kind'] | 'grace', number>;
  /** A younger refresh token is handed back as it is. Without this, every refresh rotates. */
  rotatesAfterSeconds?: number;
}

export interface Tokens {
  grant: Grant;
  accessToken: string;
  refreshToken: string;
}

/** Single-use codes and rotating tokens. */
export class OAuth {
  constructor(
    private readonly state: OAuthState,
    readonly rules: OAuthRules,
  ) {}

  /** Returns the code. */
  allow(consent: Omit<Grant, 'id' | 'isRevoked'>): string {
    const grant = { ...consent, id: randomUUID(), isRevoked: false };
    this.state.grants.push(grant);
    return this.issue('code', grant);
  }

  exchange(code: string, redirectUri: string): Tokens | undefined {
    const grant = this.find('code', code);
    if (!grant || grant.redirectUri !== redirectUri) return undefined;
    delete this.state.secrets[code];
    return this.tokensFor(grant, this.issue('refresh', grant));
  }

  refresh(token: string): Tokens | undefined {
    const { now, seconds, rotatesAfterSeconds } = this.rules;
    const grant = this.find('refresh', token);
    const secret = this.state.secrets[token];
    if (!grant || !secret) return undefined;

    const ageInSeconds = (now().getTime() - secret.issuedAt) / 1_000;
    if (rotatesAfterSeconds && ageInSeconds < rotatesAfterSeconds) {
      return this.tokensFor(grant, token);
    }
    secret.expiresAt = Math.min(secret.expiresAt, now().getTime() + seconds.grace * 1_000);
    return this.tokensFor(grant, this.issue('refresh', grant));
  }

  /** The grant behind a code or a token that still works. */
  find(kind: Secret['kind'], value: string): Grant | undefined {
    const secret = this.state.secrets[value];
    if (secret?.kind !== kind || secret.expiresAt <= this.rules.now().getTime()) return undefined;
    return this.state.grants.find((grant) => grant.id === secret.grantId && !grant.isRevoked);
  }

  /** The grant behind a request's `Authorization` header. */
  findBearer(authorization = ''): Grant | undefined {
    return this.find('access', /^Bearer (.+)$/i.exec(authorization)?.[1] ?? '');
  }

  /** Those that have not been revoked. */
  grantsFor(companyId: string): Grant[] {
    return this.state.grants.filter(
      (grant) => !grant.isRevoked && grant.companyIds.includes(companyId),
    );
  }

  revokeCompany(companyId: string): void {
    for (const grant of this.grantsFor(companyId)) grant.isRevoked = true;
  }

  private tokensFor(grant: Grant, refreshToken: string): Tokens {
    return { grant, accessToken: this.issue('access', grant), refreshToken };
  }

  private issue(kind: Secret['kind'], grant: Grant): string {
    const value = randomBytes(24).toString('base64url');
    const issuedAt = this.rules.now().getTime();
    const expiresAt = issuedAt + this.rules.seconds[kind] * 1_000;
    this.state.secrets[value] = { kind, grantId: grant.id, issuedAt, expiresAt };
    return value;
  }
}
